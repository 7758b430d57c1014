export * from './createThemedStyles';
export * from './ThemeProvider';
