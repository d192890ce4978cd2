import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { OUTCOME_LOOKS, suggestNames, type Suggestion } from '@/entities/entry';
import { useLiveRead } from '@/shared/db';
import { formatCount } from '@/shared/lib/number-words';
import { useTextScale } from '@/shared/platform/text-scale';
import { Chip, Heading, Text } from '@/shared/ui';
import { useLogField, useSession } from '../session-context';

/** Past names stand in for the Outcome label, in a row of fixed height, so nothing below moves. */
export function SuggestionStrip(): ReactElement {
  const session = useSession();
  const { edited, focus, spaces } = session.opening;
  const { value: name } = useLogField('name');
  const logged = useStore(session.state, (state) => state.logged);
  const [pickedName, setPickedName] = useState<string>();
  const typed = edited || name === pickedName ? '' : name;
  const found = useLiveRead(suggestNames, typed);
  const suggestions = (typed !== '' && found) || [];
  const height = 44 + 12 * (useTextScale() - 1);

  const pick = (past: Suggestion): void => {
    const { outcomeChosen, spaceChosen } = session.values;
    const takeSpace = !spaceChosen && !focus && spaces.some((space) => space.id === past.spaceId);
    setPickedName(past.name);
    session.set({
      name: past.name,
      ...(!outcomeChosen && { outcome: past.outcome }),
      ...(takeSpace && { spaceId: past.spaceId }),
    });
  };

  return (
    <View className="my-1 flex-row items-end gap-2" style={{ height }}>
      {suggestions.length > 0 ? (
        <ScrollView
          horizontal
          role="group"
          aria-label="Past names"
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: 8, alignItems: 'center' }}
          style={{ flex: 1, height }}
        >
          {suggestions.map((past) => (
            <Chip
              key={past.name}
              label={past.name}
              accessibilityHint={`Logged before, as ${OUTCOME_LOOKS[past.outcome].label}`}
              icon="time-outline"
              style={{ backgroundColor: 'transparent', borderColor: 'transparent', paddingLeft: 2 }}
              onPress={() => pick(past)}
            />
          ))}
        </ScrollView>
      ) : (
        <Heading className="flex-1 pb-1">Outcome</Heading>
      )}
      {logged > 0 && (
        <Text variant="label" tone="green" className="pb-1">
          {`${formatCount(logged)} logged`}
        </Text>
      )}
    </View>
  );
}
