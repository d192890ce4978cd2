import { Refusal } from '@/shared/lib/refusal';

export const FORMAT_NAME = 'home-decluttering-tracker';
export const FORMAT_VERSION = 1;
export const DATA_FILE = 'data.json';
export const CSV_FILE = 'entries.csv';

export const MEGABYTE = 1024 * 1024;
/** Hermes holds no string longer than 256 MB. This is about 500,000 usual entries. */
export const MAX_DATA_BYTES = 250 * MEGABYTE;
export const MAX_PHOTO_BYTES = 25 * MEGABYTE;

/** The photos do not fit in one ZIP, though the records would. */
export class TooManyPhotos extends Refusal {}
