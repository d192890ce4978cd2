export * from './space-actions';
