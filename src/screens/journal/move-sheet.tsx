import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NO_SPACE, SpaceSearch, type Space } from '@/entities/space';
import { Chip, ChipGroup, Sheet } from '@/shared/ui';

interface MoveSheetProps {
  title: string;
  spaces: Space[];
  onMove: (space: Space | null) => void;
  onClosed: () => void;
}

export function MoveSheet({ spaces, onMove, ...sheet }: MoveSheetProps): ReactElement {
  return (
    <Sheet closeLabel="Cancel" {...sheet}>
      {(close) => (
        <View className="px-gutter">
          <SpaceSearch spaces={spaces.filter((space) => !space.archived)}>
            {(found) => (
              <ChipGroup>
                {[...found, null].map((space) => (
                  <Chip
                    key={space?.id ?? NO_SPACE}
                    label={space?.name ?? NO_SPACE}
                    onPress={() => close(() => onMove(space))}
                  />
                ))}
              </ChipGroup>
            )}
          </SpaceSearch>
        </View>
      )}
    </Sheet>
  );
}
