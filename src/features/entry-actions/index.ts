export * from './change-entries';
export * from './entry-prompts';
export * from './photos';
export * from './save-entry';
