import * as ImagePicker from 'expo-image-picker';
import { Refusal } from '@/shared/lib/refusal';
import { UNREADABLE_PHOTO } from './photo-rules';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = { uri: string } | 'cancelled' | 'refused';

const OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images'],
  allowsEditing: true,
  aspect: [1, 1],
};

const isRefusal = (error: unknown): boolean =>
  /permission/i.test(`${String((error as { code?: unknown }).code)} ${String(error)}`);

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  try {
    // The system's library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return 'refused';
    }
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync(OPTIONS)
      : ImagePicker.launchImageLibraryAsync(OPTIONS));
    return result.assets?.[0] ?? 'cancelled';
  } catch (error) {
    if (isRefusal(error)) return 'refused';
    throw new Refusal(
      source === 'camera'
        ? 'The camera is not available. Choose a photo instead.'
        : UNREADABLE_PHOTO,
    );
  }
}

/** The photo that was being picked when Android ended the app. It is handed over only once. */
export async function takeInterruptedPhoto(): Promise<string | null> {
  const result = await ImagePicker.getPendingResultAsync();
  return (result && 'assets' in result && result.assets?.[0]?.uri) || null;
}
