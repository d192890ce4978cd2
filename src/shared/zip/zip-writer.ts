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

/** Writes the sources uncompressed, loading each only after everything before it is written. */
export async function writeZip(
  sources: ZipSource[],
  write: (bytes: Uint8Array<ArrayBuffer>) => Promise<void>,
): Promise<void> {
  const zip = new JSZip();
  const output: Uint8Array<ArrayBuffer>[] = [];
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
      .on('data', (chunk) => output.push(chunk as Uint8Array<ArrayBuffer>))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await drain();
}
