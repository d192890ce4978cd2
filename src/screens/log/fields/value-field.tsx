import type { ReactElement } from 'react';
import { View } from 'react-native';
import { passesOn } from '@/entities/entry';
import { useSettings } from '@/entities/settings';
import { formatAmount, parseAmount } from '@/shared/lib/money';
import { Field, Notice, Section, Text } from '@/shared/ui';
import { useLogField, useSession } from '../session-context';

export function ValueField(): ReactElement | null {
  const session = useSession();
  const { currencySymbol } = useSettings();
  const { value: outcome } = useLogField('outcome');
  const { value, problem, set, attach } = useLogField('value');
  if (!passesOn(outcome)) return null;

  const showBack = (): void => {
    const amount = parseAmount(session.values.value, currencySymbol);
    if ('problem' in amount) void session.form.trigger('value');
    else set(amount.cents === null ? '' : formatAmount(amount.cents));
  };

  return (
    <Section title="Estimated value">
      <View>
        <Field
          ref={attach}
          label="Estimated value"
          placeholder="Optional"
          inputMode="decimal"
          before={<Text tone="soft">{currencySymbol}</Text>}
          value={value}
          invalid={problem !== undefined}
          onChangeText={set}
          onBlur={showBack}
        />
        <Notice message={problem} />
      </View>
    </Section>
  );
}
