import { newId } from '@/shared/lib/new-id';

export const PHOTO_FOLDER = 'photos';
export const JPEG_QUALITY = 0.8;
const MAX_SIDE = 1600;

/** Relative, because iOS moves the app's folder on update. Never reused, so no cache goes stale. */
export const newPhotoPath = (): string => `${PHOTO_FOLDER}/${newId()}.jpg`;

export const isPhotoPath = (path: string): boolean => /^photos\/\w[\w.-]{0,99}\.jpg$/.test(path);

export interface SquareCrop {
  originX: number;
  originY: number;
  side: number;
  /** The side after shrinking. A small photo is never enlarged. */
  savedSide: number;
}

export function centreSquare({ width, height }: { width: number; height: number }): SquareCrop {
  const side = Math.min(width, height);
  return {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    side,
    savedSide: Math.min(side, MAX_SIDE),
  };
}

export const UNREADABLE_PHOTO = 'That file could not be read as a photo. Try another one.';
