import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/shared/theme';
import { Button, PermissionNote, Photo, Text } from '@/shared/ui';
import { useLogField } from '../session-context';
import type { PhotoStatus } from '../use-photo';

const WHY_REFUSED = {
  camera: 'Camera access is off, so the app cannot take a photo.',
  library: 'Photo access is off, so the app cannot open your photos.',
};

export function PhotoField({ status }: { status: PhotoStatus }): ReactElement {
  const { value: path, set } = useLogField('photoPath');
  return (
    <View>
      {typeof status === 'object' && (
        <PermissionNote
          message={`${WHY_REFUSED[status.refused]} You can still save the item without one.`}
        />
      )}
      {status === 'preparing' ? (
        <View className="flex-row items-center gap-3 pt-2">
          <View className="h-20 w-20 items-center justify-center rounded-row bg-line">
            <ActivityIndicator aria-label="Preparing photo" color={palette.accent} />
          </View>
          <Text tone="soft">Preparing photo…</Text>
        </View>
      ) : (
        path !== null && (
          <View className="flex-row flex-wrap items-center gap-3 pt-2">
            <View accessible role="img" aria-label="Attached photo">
              <Photo path={path} className="h-20 w-20 rounded-row" />
            </View>
            <Button kind="pill" icon="close" label="Remove photo" onPress={() => set(null)} />
          </View>
        )
      )}
    </View>
  );
}
