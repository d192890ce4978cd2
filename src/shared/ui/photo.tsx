import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '@/shared/platform/photo-files';
import { Icon } from './icon';

interface PhotoProps {
  path: string;
  /** Sizes and rounds the frame. */
  className: string;
  iconSize?: number;
}

/** A stored photo over a placeholder, which is what remains when the file is missing. */
export function Photo({ path, className, iconSize = 22 }: PhotoProps): ReactElement {
  const uri = usePhotoUri(path);
  const [brokenUri, setBrokenUri] = useState<string>();
  const shown = uri !== undefined && uri !== brokenUri;
  return (
    <View
      aria-hidden
      testID={shown ? undefined : 'photo-placeholder'}
      className={`items-center justify-center overflow-hidden bg-line ${className}`}
    >
      <Icon name="image-outline" tone="soft" size={iconSize} />
      {shown && (
        <Image
          testID="photo"
          source={{ uri }}

          // A disk cache would keep a copy after the photo is deleted.
          cachePolicy="memory"
          recyclingKey={path}
          style={StyleSheet.absoluteFill}
          onError={() => setBrokenUri(uri)}
        />
      )}
    </View>
  );
}
