export * from './fonts';
export * from './textScale';
export * from './ThemeProvider';
export * from './useTextStyle';
