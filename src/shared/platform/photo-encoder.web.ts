import { Refusal } from '@/shared/lib/refusal';
import { palette } from '@/shared/theme';
import { centreSquare, JPEG_QUALITY, UNREADABLE_PHOTO } from './photo-rules';

// expo-image-manipulator resamples and PNG-encodes on the main thread here, which takes seconds.
export async function encodeSquareJpeg(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const upright = await createImageBitmap(file).catch(() => {
    throw new Refusal(UNREADABLE_PHOTO);
  });
  const { originX, originY, side, savedSide } = centreSquare(upright);
  const canvas = new OffscreenCanvas(savedSide, savedSide);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('No canvas to draw on');
  // JPEG has no transparency, and a cut-out would turn black.
  pen.fillStyle = palette.ink;
  pen.fillRect(0, 0, savedSide, savedSide);
  pen.imageSmoothingQuality = 'medium';
  pen.drawImage(upright, originX, originY, side, side, 0, 0, savedSide, savedSide);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

/** A browser keeps no copies of picked files. */
export function clearPhotoCaches(): void {}
