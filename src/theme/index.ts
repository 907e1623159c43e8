export * from './colours';
export * from './measures';
export * from './ThemeProvider';
export * from './type';
