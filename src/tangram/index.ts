export * from './arrangements';
export * from './difficulty';
export * from './drop';
export * from './pieces';
export * from './poses';
