export * from './focus';
export * from './focus-store';
