import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Field, Notice, useLargeText, type FieldProps } from '@/shared/ui';

interface SpaceNameFieldProps extends Omit<FieldProps, 'label'> {
  problem: string | undefined;
  onAdd: () => void;
}

export function SpaceNameField({ problem, onAdd, ...field }: SpaceNameFieldProps): ReactElement {
  const largeText = useLargeText();
  return (
    <View>
      <View className="flex-row flex-wrap gap-2">
        <Field
          label="Space name"
          returnKeyType="done"
          submitBehavior="submit"
          invalid={problem !== undefined}
          className={largeText ? 'w-full' : 'flex-1'}
          onSubmitEditing={onAdd}
          {...field}
        />
        <Button kind="plain" label="Add" className="min-w-16" onPress={onAdd} />
      </View>
      <Notice message={problem} />
    </View>
  );
}
