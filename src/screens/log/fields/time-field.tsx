import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { localTimestamp, writtenClock } from '@/shared/lib/calendar';
import { useToday } from '@/shared/platform/clock';
import { MomentPicker } from '@/shared/platform/moment-picker';
import { Chip, ChipGroup, Notice, Section } from '@/shared/ui';
import { isPickedTime, loggedAtFor } from '../log-values';
import { useLogField, useSession } from '../session-context';

export function TimeField(): ReactElement {
  const { edited } = useSession().opening;
  const { value: when, problem, set } = useLogField('when');
  const [timesAsked, setTimesAsked] = useState(0);
  const today = useToday();
  const picking = isPickedTime(when);

  const startPicking = (): void => {
    if (!picking) set(edited?.loggedAt ?? loggedAtFor(when, new Date()));
    setTimesAsked(timesAsked + 1);
  };

  return (
    <Section title="When">
      <ChipGroup label="When">
        <Chip role="radio" label="Now" chosen={when === 'now'} onPress={() => set('now')} />
        <Chip
          role="radio"
          label="Yesterday"
          chosen={when === 'yesterday'}
          onPress={() => set('yesterday')}
        />
        <Chip
          role="radio"
          label="Pick time"
          icon="time-outline"
          chosen={picking}
          onPress={startPicking}
        />
      </ChipGroup>
      {picking && (
        <View>
          <MomentPicker
            key={timesAsked}
            label="Date and time"
            mode="datetime"
            openAtOnce={timesAsked > 0}
            value={writtenClock(when)}
            latest={new Date(`${today}T23:59`)}
            onChange={(picked) => set(localTimestamp(picked))}
          />
          <Notice message={problem} />
        </View>
      )}
    </Section>
  );
}
