// expo-sharing and expo-document-picker.
import { cacheCopy } from './file-system';

const IDLE = { canShare: true, shared: null, toPick: null };
export const transfers = { ...IDLE, reset: () => void Object.assign(transfers, IDLE) };

export const isAvailableAsync = async () => transfers.canShare;

export async function shareAsync(uri, options) {
  transfers.shared = { uri, ...options };
}

/** `toPick` is a file's bytes, or the address of one. */
export async function getDocumentAsync() {
  const { toPick } = transfers;
  if (!toPick) return { canceled: true, assets: null };
  const uri = typeof toPick === 'string' ? toPick : cacheCopy('DocumentPicker', toPick);
  return { canceled: false, assets: [{ uri }] };
}
