const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The two pose models. @mediapipe/pose publishes the detector's TensorFlow Lite file with the extension .data.
config.resolver.assetExts.push('tflite', 'data');

module.exports = config;
