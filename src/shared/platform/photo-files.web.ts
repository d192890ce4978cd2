import { clear, createStore, delMany, get, keys, set } from 'idb-keyval';
import { useEffect, useState } from 'react';

const store = createStore('declutter-photos', 'photos');

export const writePhoto = (path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> =>
  set(path, new Blob([bytes], { type: 'image/jpeg' }), store);

export async function readPhoto(path: string): Promise<Uint8Array> {
  const blob = await get<Blob>(path, store);
  if (!blob) throw new Error('The photo is missing');
  return new Uint8Array(await blob.arrayBuffer());
}

export const photoSize = async (path: string): Promise<number | null> =>
  (await get<Blob>(path, store))?.size ?? null;

export const deleteAllPhotos = (): Promise<void> => clear(store);

export const deletePhotos = (paths: readonly string[]): Promise<void> => delMany([...paths], store);

export const listPhotos = (): Promise<string[]> => keys<string>(store);

export function usePhotoUri(path: string): string | undefined {
  const [loaded, setLoaded] = useState<{ path: string; uri: string }>();

  useEffect(() => {
    const loading = get<Blob>(path, store).then(
      (blob) => blob && URL.createObjectURL(blob),
      () => undefined,
    );
    let wanted = true;
    void loading.then((uri) => wanted && setLoaded(uri ? { path, uri } : undefined));
    return () => {
      wanted = false;
      void loading.then((uri) => uri && URL.revokeObjectURL(uri));
    };
  }, [path]);

  return loaded?.path === path ? loaded.uri : undefined;
}
