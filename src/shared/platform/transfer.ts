import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Refusal } from '@/shared/lib/refusal';
import { deleteIfThere, dropCacheCopy } from './photo-files';
import { ZIP_TYPES, type FileKind, type IncomingFile, type OutgoingFile } from './transfer.types';

const exportFolder = (): Directory => new Directory(Paths.cache, 'exports');

/** Removes earlier exports and the picker's copies of restored files. */
export function clearTransfers(): void {
  deleteIfThere(exportFolder());
  deleteIfThere(new Directory(Paths.cache, 'DocumentPicker'));
}

export function createOutgoingFile(name: string, { mimeType, uti }: FileKind): OutgoingFile {
  // Not sooner: the app that received the last export may still have been reading it.
  clearTransfers();
  exportFolder().create();
  const file = new File(exportFolder(), name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);

  const share = async (): Promise<void> => {
    if (!(await isAvailableAsync())) throw new Refusal('Sharing is not available on this device.');
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  };
  return {
    write: (bytes) => handle.writeBytes(bytes),
    finish: async () => {
      handle.close();
      return share;
    },
    abandon: () => {
      deleteIfThere(file);
      handle.close();
    },
  };
}

/** Null when the user picks nothing. */
export async function pickZipFile(): Promise<IncomingFile | null> {
  // A copy in the cache allows random access, which a cloud provider's stream does not.
  const picked = (await getDocumentAsync({ type: ZIP_TYPES, copyToCacheDirectory: true }))
    .assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    read: (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: () => {
      handle.close();
      dropCacheCopy(picked.uri);
    },
  };
}
