import { buf as crc32 } from 'crc-32';
import { inflateSync } from 'fflate';
import { unzipRaw, type ZipEntry } from 'unzipit';
import type { IncomingFile } from '@/shared/platform/transfer.types';

export interface ZippedFile {
  name: string;
  /** As the archive declares it; `read` never gives more. */
  size: number;
  packedSize: number;
  encrypted: boolean;
  /** Rejects unless the bytes match their checksum. */
  read(): Promise<Uint8Array<ArrayBuffer>>;
}

const STORED = 0;
const DEFLATED = 8;

/**
 * unzipit checks no CRC and inflates through DecompressionStream, which Hermes lacks. So this takes
 * the checksum from its private record, and has it hand over the packed bytes as if stored.
 */
async function readVerified(entry: ZipEntry): Promise<Uint8Array<ArrayBuffer>> {
  const { _rawEntry: record } = entry as unknown as {
    _rawEntry: { crc32: number; compressionMethod: number };
  };
  record.compressionMethod = STORED;
  let bytes = new Uint8Array(await entry.arrayBuffer());
  if (entry.compressionMethod === DEFLATED) {
    bytes = inflateSync(bytes, { out: new Uint8Array(entry.size) }) as Uint8Array<ArrayBuffer>;
  }
  if (bytes.length !== entry.size || crc32(bytes) >>> 0 !== record.crc32) {
    throw new Error('The checksum does not match');
  }
  return bytes;
}

/** Lists an archive from its central directory. Nothing is inflated until a file is read. */
export async function listZip(file: IncomingFile): Promise<ZippedFile[]> {
  const { entries } = await unzipRaw({
    getLength: async () => file.size,
    read: async (offset, length) => {
      if (offset < 0 || offset + length > file.size) throw new Error('The archive is cut off');
      return file.read(offset, length);
    },
  });
  return entries.map((entry) => ({
    // Some Windows tools write backslashes.
    name: entry.name.replaceAll('\\', '/'),
    size: entry.size,
    packedSize: entry.compressedSize,
    encrypted: entry.encrypted,
    read: () => readVerified(entry),
  }));
}
