import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { PhotoSource } from '@/shared/platform/photo-picker';
import { Field, IconButton, Notice, useLargeText } from '@/shared/ui';
import { useLogField, useSession } from '../session-context';

interface NameFieldProps {
  onPhoto: (source: PhotoSource) => void;
  onNext: () => void;
}

export function NameField({ onPhoto, onNext }: NameFieldProps): ReactElement {
  const session = useSession();
  const { value, problem, set, attach } = useLogField('name');
  // After one "Save & next", the keyboard's own key logs the following items.
  const inSitting = useStore(session.state, (state) => state.logged > 0);
  const largeText = useLargeText();
  return (
    <View>
      <View className="flex-row flex-wrap items-center gap-2">
        <Field
          ref={attach}
          label="Item name"
          autoFocus={!session.opening.edited}
          returnKeyType={inSitting ? 'next' : 'done'}
          submitBehavior={inSitting ? 'submit' : 'blurAndSubmit'}
          blurOnSubmit={!inSitting}
          className={largeText ? 'w-full' : 'flex-1'}
          value={value}
          invalid={problem !== undefined}
          onChangeText={set}
          onSubmitEditing={inSitting ? onNext : undefined}
        />
        <IconButton
          frame="square"
          icon="camera-outline"
          label="Take photo"
          onPress={() => onPhoto('camera')}
        />
        <IconButton
          frame="square"
          icon="images-outline"
          label="Choose photo"
          onPress={() => onPhoto('library')}
        />
      </View>
      <Notice message={problem} />
    </View>
  );
}
