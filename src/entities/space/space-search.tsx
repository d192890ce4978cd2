import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount } from '@/shared/lib/number-words';
import { matchesSearch } from '@/shared/lib/text';
import { SearchField, Text } from '@/shared/ui';
import type { Space } from './space';

const SEARCH_ABOVE = 6;
const MOST_SHOWN = 40;

interface SpaceSearchProps {
  spaces: Space[];
  children: (found: Space[]) => ReactNode;
}

/** Adds a search field to a list of spaces that is too long to scan. */
export function SpaceSearch({ spaces, children }: SpaceSearchProps): ReactElement {
  const [query, setQuery] = useState('');
  const found = spaces.filter((space) => matchesSearch(space.name, query));
  const more = found.length - MOST_SHOWN;
  return (
    <View className="gap-2">
      {spaces.length > SEARCH_ABOVE && (
        <SearchField label="Find a space" value={query} onChangeText={setQuery} />
      )}
      {children(found.slice(0, MOST_SHOWN))}
      {(more > 0 || (query !== '' && found.length === 0)) && (
        <Text variant="secondary" tone="soft">
          {more > 0 ? `Search to find ${formatCount(more)} more.` : 'No space has that name.'}
        </Text>
      )}
    </View>
  );
}
