import { useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { problemWith } from '@/shared/lib/field-rules';
import { nameKey } from '@/shared/lib/text';
import { Chip, ChipGroup, type FieldHandle } from '@/shared/ui';
import { spaceLabel, spaceNameRule, type Space } from './space';
import { SpaceNameField } from './space-name-field';
import { SpaceSearch } from './space-search';

const COMMON_SPACES = ['Kitchen', 'Closet', 'Bedroom', 'Bathroom', 'Garage'];
const QUICK_CHIPS = 6;

/** A space, or the name of one that does not exist yet. */
interface Option {
  name: string;
  space?: Space;
}

function quickOptions(spaces: Space[], firstId: string | null): Option[] {
  const ordered = [...spaces].sort((a, b) => Number(b.id === firstId) - Number(a.id === firstId));
  const taken = new Set(spaces.map((space) => nameKey(space.name)));
  const common = COMMON_SPACES.filter((name) => !taken.has(nameKey(name)));
  return [
    ...ordered.slice(0, QUICK_CHIPS).map((space) => ({ name: space.name, space })),
    ...common.slice(0, Math.max(0, COMMON_SPACES.length - spaces.length)).map((name) => ({ name })),
  ];
}

interface SpacePickerProps {
  /** Most recently used first. */
  spaces: Space[];
  chosenId: string | null;
  focusId?: string;
  /** What is typed under "Add space"; null while that is closed. */
  newName: string | null;
  newNameProblem?: string;
  newNameRef?: Ref<FieldHandle>;
  onChoose: (id: string | null) => void;
  onNewName: (name: string | null) => void;
  /** Adds the space, or finds it, and chooses it. */
  onAdd: (name: string) => void;
}

export function SpacePicker(props: SpacePickerProps): ReactElement {
  const { spaces, chosenId, focusId, newName, newNameProblem, newNameRef } = props;
  const { onChoose, onNewName, onAdd } = props;
  // Fixed on opening, so that no chip moves from under the thumb as spaces are used.
  const [quick] = useState(() => quickOptions(spaces, focusId ?? chosenId));
  const [showAll, setShowAll] = useState(false);
  const [problem, setProblem] = useState<string>();
  const [typedEarlier, setTypedEarlier] = useState(newName !== null);

  const named = (name: string): Space | undefined =>
    spaces.find((space) => !space.archived && nameKey(space.name) === nameKey(name));
  const options = quick.map(({ name, space }) => ({ name, space: space ?? named(name) }));
  for (const space of spaces) {
    const wanted = space.id === chosenId || space.id === focusId || spaces.length <= QUICK_CHIPS;
    if (wanted && !options.some((option) => option.space?.id === space.id)) {
      options.push({ name: space.name, space });
    }
  }

  const chip = ({ name, space }: Option): ReactElement => (
    <Chip
      key={space?.archived ? space.id : nameKey(name)}
      role="radio"
      label={space ? spaceLabel(space) : name}
      icon={space && space.id === focusId ? 'locate' : undefined}
      chosen={space?.id === chosenId}
      onPress={() => {
        setShowAll(false);
        if (space) onChoose(space.id === chosenId ? null : space.id);
        else onAdd(name);
      }}
    />
  );
  const addChip = (
    <Chip
      label="Add space"
      icon="add"
      aria-expanded={newName !== null}
      onPress={() => {
        setTypedEarlier(false);
        setProblem(undefined);
        onNewName(newName === null ? '' : null);
      }}
    />
  );
  const add = (): void => {
    const found = problemWith(spaceNameRule, newName);
    setProblem(found);
    if (!found) onAdd(newName ?? '');
  };

  return (
    <View className="gap-2">
      {showAll ? (
        <SpaceSearch spaces={spaces}>
          {(found) => (
            <ChipGroup label="Space">
              {found.map((space) => chip({ name: space.name, space }))}
              {addChip}
            </ChipGroup>
          )}
        </SpaceSearch>
      ) : (
        <ChipGroup label="Space">
          {options.map(chip)}
          {spaces.length > QUICK_CHIPS && (
            <Chip label="All spaces" icon="search" onPress={() => setShowAll(true)} />
          )}
          {addChip}
        </ChipGroup>
      )}
      {newName !== null && (
        <SpaceNameField
          ref={newNameRef}
          autoFocus={!typedEarlier}
          value={newName}
          problem={problem ?? newNameProblem}
          onChangeText={(text) => {
            setProblem(undefined);
            onNewName(text);
          }}
          onAdd={add}
        />
      )}
    </View>
  );
}
