// babel-preset-expo adds the react-native-worklets plugin, which serialises every function marked 'worklet'.
module.exports = { presets: ['babel-preset-expo'] };
