import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** The simulated phone's storage: real folders, and a hook through which every step can fail. */
export const device = {
  root: '',
  /** Called before each SQL statement and file write. It may throw, or return a promise to wait for. */
  before: null as null | ((kind: 'sql' | 'file', what: string) => unknown),
  steps: 0,

  path: (...parts: string[]) => join(device.root, ...parts),

  reset() {
    device.remove();
    device.root = mkdtempSync(join(tmpdir(), 'declutter-'));
    device.before = null;
    mkdirSync(device.path('Documents'));
    mkdirSync(device.path('Caches'));
  },

  remove() {
    if (device.root) rmSync(device.root, { recursive: true, force: true });
  },

  /** As iOS does on an update. */
  moveAppFolder() {
    renameSync(device.root, `${device.root}-moved`);
    device.root += '-moved';
  },

  step(kind: 'sql' | 'file', what: string) {
    device.steps += 1;
    return device.before?.(kind, what);
  },

  failOn(pattern: RegExp) {
    device.before = (kind, what) => {
      if (pattern.test(`${kind} ${what}`)) throw new Error('database or disk is full');
    };
  },

  filesIn: (folder: string) =>
    readdirSync(device.path(folder), { recursive: true, withFileTypes: true })
      .filter((item) => item.isFile())
      .map((item) => join(item.parentPath, item.name).slice(device.path(folder).length + 1))
      .map((path) => path.replaceAll('\\', '/'))
      .sort(),

  photos: () => device.filesIn('Documents').filter((path) => path.startsWith('photos/')),
};
