import './buffer-global';
import JSZip from 'jszip';

export interface ZipSource {
  name: string;
  /** Called when the file's turn comes, so that only one is in memory at a time. */
  load: () => Promise<Uint8Array[]>;
}

/** jszip writes no ZIP64, and would silently make a broken archive past these. */
export const MAX_ZIP_BYTES = 2 ** 32 - 1;
export const MAX_ZIP_FILES = 2 ** 16 - 2;

/** The size of an uncompressed archive of these files, whose names are ASCII. */
export const zipSize = (files: { name: string; size: number }[]): number =>
  files.reduce((total, { name, size }) => total + 76 + 2 * name.length + size, 22);

const SMALL_CHUNK = 16 * 1024;

/** Headers come in many tiny chunks, and each write to a file is a trip to native code. */
function* joinSmall(chunks: Uint8Array<ArrayBuffer>[]): Generator<Uint8Array<ArrayBuffer>> {
  let small: number[] = [];
  for (const chunk of chunks) {
    if (chunk.length < SMALL_CHUNK) small.push(...chunk);
    if (small.length > 0 && (chunk.length >= SMALL_CHUNK || small.length > 4 * SMALL_CHUNK)) {
      yield new Uint8Array(small);
      small = [];
    }
    if (chunk.length >= SMALL_CHUNK) yield chunk;
  }
  if (small.length > 0) yield new Uint8Array(small);
}

/** jszip reads plain inputs all at once, but resumes streams one after another. */
function lazyStream(load: () => Promise<Uint8Array[]>, fail: (error: unknown) => void): object {
  const listeners: Record<string, (chunk?: Uint8Array) => void> = {};
  let started = false;
  const stream = {
    on(event: string, listener: () => void) {
      listeners[event] = listener;
      return stream;
    },
    pause: () => undefined,
    resume() {
      if (started) return;
      started = true;
      load()
        .then((chunks) => {
          for (const chunk of chunks) listeners.data?.(chunk);
          listeners.end?.();
        })
        .catch(fail);
    },
  };
  return stream;
}

type Bytes = Uint8Array<ArrayBuffer>;
type Write = (bytes: Bytes) => Promise<void>;

/** Writes the files' contents, and resolves to their records for the archive's directory. */
async function writeBatch(sources: ZipSource[], write: Write): Promise<Bytes[]> {
  const zip = new JSZip();
  const output: Bytes[] = [];
  const directory: Bytes[] = [];
  const drain = async (): Promise<void> => {
    for (const bytes of joinSmall(output.splice(0))) await write(bytes);
  };

  await new Promise<void>((resolve, reject) => {
    for (const source of sources) {
      const stream = lazyStream(() => drain().then(source.load), reject);
      zip.file(source.name, stream as never, { binary: true, createFolders: false });
    }
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: false })
      .on('data', (chunk, { currentFile }) =>
        (currentFile ? output : directory).push(chunk as Bytes),
      )
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await drain();
  // The last is the batch's own end record.
  return directory.slice(0, -1);
}

function endRecord(files: number, directoryStart: number, directoryEnd: number): Bytes {
  const record = new DataView(new ArrayBuffer(22));
  record.setUint32(0, 0x06054b50, true);
  record.setUint16(8, files, true);
  record.setUint16(10, files, true);
  record.setUint32(12, directoryEnd - directoryStart, true);
  record.setUint32(16, directoryStart, true);
  return new Uint8Array(record.buffer);
}

// jszip builds several kilobytes of machinery for every file before it writes the first.
const FILES_PER_BATCH = 25;
/** Where a directory record says at which byte its file starts. */
const START_FIELD = 42;

/** Writes the sources uncompressed, loading each only after everything before it is written. */
export async function writeZip(sources: ZipSource[], write: Write): Promise<void> {
  const directory: Bytes[] = [];
  let written = 0;
  const counting: Write = (bytes) => {
    written += bytes.length;
    return write(bytes);
  };

  for (let first = 0; first < sources.length; first += FILES_PER_BATCH) {
    const batchStart = written;
    const records = await writeBatch(sources.slice(first, first + FILES_PER_BATCH), counting);
    for (const { buffer, byteOffset } of records) {
      const record = new DataView(buffer, byteOffset);
      record.setUint32(START_FIELD, record.getUint32(START_FIELD, true) + batchStart, true);
    }
    directory.push(...joinSmall(records));
  }

  const directoryStart = written;
  for (const bytes of directory) await counting(bytes);
  await write(endRecord(sources.length, directoryStart, written));
}
