import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { currencyRule, saveSettings, useSettings } from '@/entities/settings';
import { problemWith } from '@/shared/lib/field-rules';
import { attempt, Field, Notice, Text } from '@/shared/ui';

/** Saves each valid symbol as it is typed, so that leaving the screen loses nothing. */
export function CurrencyField(): ReactElement {
  const { currencySymbol } = useSettings();
  const [typed, setTyped] = useState<string | null>(null);
  const current = typed ?? currencySymbol;
  const problem = problemWith(currencyRule, current);

  const change = (text: string): void => {
    setTyped(text);
    const { data: symbol } = currencyRule.safeParse(text);
    if (symbol !== undefined) void attempt(() => saveSettings({ currencySymbol: symbol }));
  };

  return (
    <View className="px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Text className="max-w-full grow">Currency symbol</Text>
        <Field
          compact
          label="Currency symbol"
          placeholder=""
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          className="w-24"
          value={current}
          invalid={problem !== undefined}
          onChangeText={change}
          onBlur={() => problem === undefined && setTyped(null)}
        />
      </View>
      <Notice message={problem} />
    </View>
  );
}
