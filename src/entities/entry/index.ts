export * from './entry';
export { EVERY_ENTRY, narrows, type EntryFilter } from './entry-filter';
export * from './entry-reads';
export * from './entry-totals';
export * from './entry-views';
export * from './entry-writes';
export * from './journal-reads';
export * from './outcome';
