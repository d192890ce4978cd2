import { runInThisContext } from 'node:vm';

/** The real process, of which Jest gives tests only a copy. */
export const realProcess = runInThisContext('process');

// Loaded by Node itself, since the phone presets resolve packages as a phone would.
export const sharp = realProcess.getBuiltinModule('module').createRequire(__filename)('sharp');
