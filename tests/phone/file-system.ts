// expo-file-system over real files, with the same refusals as its native side.
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { device } from './device';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'r+' };

class Item {
  path: string;

  constructor(base, ...parts) {
    this.path = join(base.path ?? fileURLToPath(base), ...parts);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  /** Throws if it is missing. */
  delete() {
    device.step('file', `delete ${this.path}`);
    fs.rmSync(this.path, { recursive: true });
  }
}

// A full disk takes part of the bytes before it fails.
async function writeOrRunOut(path, bytes, write) {
  try {
    await device.step('file', `write ${path}`);
  } catch (error) {
    write(bytes.subarray(0, bytes.length >> 1));
    throw error;
  }
  write(bytes);
}

export class File extends Item {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  async bytes() {
    const content = await fs.promises.readFile(this.path);
    return new Uint8Array(content.buffer, content.byteOffset, content.length);
  }
  write(bytes) {
    return writeOrRunOut(this.path, bytes, (part) => fs.writeFileSync(this.path, part));
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    const handle = {
      offset: 0,
      async readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
        handle.offset += count;
        return bytes.subarray(0, count);
      },
      writeBytes: (bytes) =>
        writeOrRunOut(this.path, bytes, (part) => {
          handle.offset += fs.writeSync(descriptor, part, 0, part.length, handle.offset);
        }),
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

export class Directory extends Item {
  create({ idempotent = false } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const Paths = {
  get document() {
    return new Directory({ path: device.path('Documents') });
  },
  get cache() {
    return new Directory({ path: device.path('Caches') });
  },
};

let copies = 0;

/** Puts bytes where a picker would leave its copy, and returns their address. */
export function cacheCopy(folder, bytes) {
  fs.mkdirSync(device.path('Caches', folder), { recursive: true });
  const file = new File(Paths.cache, folder, `copy-${++copies}`);
  fs.writeFileSync(file.path, bytes);
  return file.uri;
}
