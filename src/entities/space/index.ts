export * from './space';
export * from './space-name-field';
export * from './space-picker';
export * from './space-search';
export * from './space-store';
