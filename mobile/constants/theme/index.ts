export * from './colors';
export * from './mapColors';
export * from './metrics';
export * from './typography';
