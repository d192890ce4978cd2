import type { ReactElement } from 'react';
import type { EntryFilter } from '@/entities/entry';
import { CheckMark, Touch } from '@/shared/ui';
import { setMatchingSelected, useSelection } from './selection';

interface GroupCheckProps {
  name: string;
  group: string;
  size: number;
  filter: EntryFilter;
}

/** Selects a whole day or space. Shown only while selecting. */
export function GroupCheck({ name, group, size, filter }: GroupCheckProps): ReactElement | null {
  const selecting = useSelection((selection) => selection.active);
  const checked = useSelection((selection) => selection.groupSizes.get(group) === size);
  if (!selecting || size === 0) return null;
  return (
    <Touch
      haptic
      role="checkbox"
      label={`Select ${name}`}
      aria-checked={checked}
      className="ml-0.5 items-center justify-center"
      onPress={() => setMatchingSelected(filter, !checked)}
    >
      <CheckMark checked={checked} />
    </Touch>
  );
}
