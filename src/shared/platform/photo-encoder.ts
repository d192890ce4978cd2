import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Refusal } from '@/shared/lib/refusal';
import { deleteIfThere, dropCacheCopy } from './photo-files';
import { centreSquare, JPEG_QUALITY, UNREADABLE_PHOTO } from './photo-rules';

/** Re-encodes a picked photo, which drops its location tags, and deletes the picker's copy. */
export async function encodeSquareJpeg(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  const leftovers = [uri];
  try {
    // The picker's width and height can be from before the photo was turned upright.
    const upright = await context.renderAsync().catch(() => {
      throw new Refusal(UNREADABLE_PHOTO);
    });
    held.push(upright);
    const { originX, originY, side, savedSide } = centreSquare(upright);
    const square = await context
      .crop({ originX, originY, width: side, height: side })
      .resize({ width: savedSide, height: savedSide })
      .renderAsync();
    held.push(square);
    const saved = await square.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    leftovers.push(saved.uri);
    return await new File(saved.uri).bytes();
  } finally {
    for (const object of held) object.release();
    for (const leftover of leftovers) dropCacheCopy(leftover);
  }
}

/** Removes what a crash left in the picker's and the encoder's caches. */
export function clearPhotoCaches(): void {
  for (const name of ['ImagePicker', 'ImageManipulator']) {
    deleteIfThere(new Directory(Paths.cache, name));
  }
}
