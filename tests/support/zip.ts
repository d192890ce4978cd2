import { unzipSync } from 'fflate';

/** Reads a ZIP with a reader that the app does not use. */
export const unzip = (bytes) => unzipSync(new Uint8Array(bytes));
