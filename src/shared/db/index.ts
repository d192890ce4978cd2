export { BATCH_SIZE, insertRows, JSON_LIST } from './batches';
export { closeDatabase, openDatabase, read, scrubDatabase, write } from './connection';
export type { Sql, SqlValue, Transaction } from './connection';
export { useLiveRead } from './live-read';
export { useLiveLists, type ListPlan, type LiveLists } from './live-lists';
export type { ListSource, Loaded, PageRequest } from './paging';
