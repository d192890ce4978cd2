import type { ReactElement } from 'react';
import { IconButton } from './button';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <Field
      compact
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      before={<Icon name="search" tone="soft" size={16} />}
      after={
        props.value !== '' && (
          <IconButton
            label="Clear text"
            icon="close-circle"
            frame="bare"
            tone="soft"
            className="-my-px -ml-4"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
