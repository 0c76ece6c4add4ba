export * from './colors';
export * from './createThemedStyles';
export * from './icons';
export * from './layout';
export * from './pictureTint';
export * from './seededGradient';
export * from './textStyles';
