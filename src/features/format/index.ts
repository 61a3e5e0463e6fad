export * from './dates';
export * from './levels';
export * from './numbers';
export * from './security';
export * from './spans';
export * from './words';
