import { getDocumentAsync } from 'expo-document-picker';
import { ZIP_TYPES, type FileKind, type IncomingFile, type OutgoingFile } from './transfer.types';

let lastDownload: string | undefined;

export function clearTransfers(): void {
  if (lastDownload) URL.revokeObjectURL(lastDownload);
}

export function createOutgoingFile(name: string, { mimeType }: FileKind): OutgoingFile {
  clearTransfers();
  // Blobs live outside the page's heap, and the browser moves them to disk when they grow.
  const parts: Blob[] = [];
  const download = async (): Promise<void> => {
    const href = (lastDownload = URL.createObjectURL(new Blob(parts, { type: mimeType })));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  };
  return {
    write: async (bytes) => void parts.push(new Blob([bytes])),
    finish: async () => download,
    abandon: () => void parts.splice(0),
  };
}

export async function pickZipFile(): Promise<IncomingFile | null> {
  const picked = (await getDocumentAsync({ type: ['.zip', ...ZIP_TYPES], base64: false }))
    .assets?.[0];
  const file = picked?.file;
  if (!file) return null;
  return {
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    close: () => URL.revokeObjectURL(picked.uri),
  };
}
