import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Field, Notice, type FieldProps } from '@/shared/ui';

interface SpaceNameFieldProps extends Omit<FieldProps, 'label'> {
  problem: string | undefined;
  onAdd: () => void;
}

export function SpaceNameField({ problem, onAdd, ...field }: SpaceNameFieldProps): ReactElement {
  return (
    <View>
      <View className="flex-row gap-2">
        <Field
          label="Space name"
          returnKeyType="done"
          submitBehavior="submit"
          invalid={problem !== undefined}
          className="flex-1"
          onSubmitEditing={onAdd}
          {...field}
        />
        <Button kind="plain" label="Add" className="min-w-16" onPress={onAdd} />
      </View>
      <Notice message={problem} />
    </View>
  );
}
