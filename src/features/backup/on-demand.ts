/* eslint-disable @typescript-eslint/no-require-imports --
   These bring the ZIP and CSV libraries, which must not run at start-up. import() would make them
   a separate download in the browser, out of reach when offline. */
import type * as Transfer from '@/shared/platform/transfer';
import type * as Exporting from './export-files';
import type * as Restoring from './restore';

export const exporting = (): typeof Exporting => require('./export-files');
export const restoring = (): typeof Restoring => require('./restore');
export const transfer = (): typeof Transfer => require('@/shared/platform/transfer');
