export * from './draft-store';
