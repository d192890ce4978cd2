export { eraseEverything } from './erase';
export { useBackup } from './use-backup';
