export * from './colors';
export * from './createThemedStyles';
export * from './icons';
export * from './layout';
export * from './seededGradient';
export * from './textStyles';
