export * from './journal-choices';
export * from './journal-state';
