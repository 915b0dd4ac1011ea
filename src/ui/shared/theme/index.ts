export * from './colors';
export * from './motion';
export * from './ThemeProvider';
export * from './tokens';
