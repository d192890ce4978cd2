import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OUTCOME_LOOKS, OUTCOMES, passesOn } from '@/entities/entry';
import { useTextScale } from '@/shared/platform/text-scale';
import { Chip, ChipGroup, Notice } from '@/shared/ui';
import { useLogField, useSession } from '../session-context';

export function OutcomeField(): ReactElement {
  const session = useSession();
  const { value: chosen, problem } = useLogField('outcome');
  const scale = useTextScale();
  return (
    <View>
      <ChipGroup label="Outcome">
        {OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            block
            role="radio"
            {...OUTCOME_LOOKS[outcome]}
            chosen={outcome === chosen}
            style={{ flexBasis: '30%', minWidth: 26 + 58 * scale, minHeight: 46 }}
            onPress={() => session.set({ outcome, outcomeChosen: true })}
          />
        ))}
      </ChipGroup>
      <Notice message={problem} />
      {chosen !== null && !passesOn(chosen) && (
        <ValueWarning outcome={OUTCOME_LOOKS[chosen].label} />
      )}
    </View>
  );
}

function ValueWarning({ outcome }: { outcome: string }): ReactElement {
  const amount = useLogField('value').value.trim();
  const warning = `${outcome} has no value, so ${amount} will be cleared when you save.`;
  return <Notice tone="amber" message={amount && warning} />;
}
