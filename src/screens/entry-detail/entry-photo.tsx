import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Layer, Photo, Touch } from '@/shared/ui';

export function EntryPhoto({ path, name }: { path: string; name: string }): ReactElement {
  const [fullScreen, setFullScreen] = useState(false);
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const close = (): void => setFullScreen(false);
  return (
    <>
      <Touch label="View photo full-screen" onPress={() => setFullScreen(true)}>
        <Photo path={path} iconSize={48} className="aspect-square w-full rounded-card" />
      </Touch>
      <Layer label={`Photo of ${name}`} open={fullScreen} onRequestClose={close}>
        <View className="flex-1 bg-page" onAccessibilityEscape={close}>
          <ScrollView
            maximumZoomScale={4}
            contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center' }}
          >
            <View
              accessible
              role="img"
              aria-label={`Photo of ${name}`}
              style={{ width: Math.min(width, height) }}
            >
              <Photo path={path} iconSize={48} className="aspect-square w-full" />
            </View>
          </ScrollView>
          <View className="absolute right-gutter" style={{ top: top + 12 }}>
            <IconButton icon="close" label="Close photo" onPress={close} />
          </View>
        </View>
      </Layer>
    </>
  );
}
