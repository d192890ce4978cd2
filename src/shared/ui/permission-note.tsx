import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { Button } from './button';
import { Notice } from './field';
import { attempt } from './toast';

/** Explains a refused permission. Only phones refuse one, and only they have system settings. */
export function PermissionNote({ message }: { message: string }): ReactElement {
  return (
    <View>
      <Notice tone="amber" message={message} />
      <Button
        kind="link"
        label="Open system settings"
        className="ml-3.5 self-start"
        onPress={() =>
          void attempt(() => Linking.openSettings(), 'System settings could not be opened.')
        }
      />
    </View>
  );
}
