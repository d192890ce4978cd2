export * from './settings';
export * from './settings-context';
