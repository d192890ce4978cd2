import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_SPACE, spaceLabel, SpaceSearch, type Space } from '@/entities/space';
import { chooseInJournal, useJournalState } from '@/features/journal-filter';
import { toggled } from '@/shared/lib/toggled';
import { Chip, ChipGroup, Sheet } from '@/shared/ui';

interface SpaceFilterSheetProps {
  spaces: Space[];
  onClosed: () => void;
}

export function SpaceFilterSheet({ spaces, onClosed }: SpaceFilterSheetProps): ReactElement {
  const spaceIds = useJournalState((state) => state.choices.spaceIds);
  const chip = (id: string | null, label: string): ReactElement => (
    <Chip
      key={id}
      role="checkbox"
      label={label}
      chosen={spaceIds.includes(id)}
      onPress={() => chooseInJournal({ spaceIds: toggled(spaceIds, id) })}
    />
  );
  return (
    <Sheet title="Filter by space" onClosed={onClosed}>
      {() => (
        <View className="px-gutter">
          <SpaceSearch spaces={spaces}>
            {(found) => (
              <ChipGroup>
                <Chip
                  role="checkbox"
                  label="All spaces"
                  chosen={spaceIds.length === 0}
                  onPress={() => chooseInJournal({ spaceIds: [] })}
                />
                {found.map((space) => chip(space.id, spaceLabel(space)))}
                {chip(null, NO_SPACE)}
              </ChipGroup>
            )}
          </SpaceSearch>
        </View>
      )}
    </Sheet>
  );
}
