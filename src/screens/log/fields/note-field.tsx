import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, Notice } from '@/shared/ui';
import { useLogField } from '../session-context';

export function NoteField(): ReactElement {
  const { value, problem, set, attach } = useLogField('note');
  return (
    <View className="pt-2">
      <Field
        ref={attach}
        multiline
        label="Note"
        value={value}
        invalid={problem !== undefined}
        onChangeText={set}
      />
      <Notice message={problem} />
    </View>
  );
}
