import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  NameTaken,
  nudgeSpace,
  readSpaces,
  spaceLabel,
  updateSpace,
  type Space,
} from '@/entities/space';
import { useLiveRead, write } from '@/shared/db';
import {
  attempt,
  EmptyState,
  IconButton,
  List,
  MenuSheet,
  ROW_FRAME,
  Screen,
  Text,
  useContentPadding,
  type MenuItem,
} from '@/shared/ui';
import { AddSpaceForm } from './add-space-form';
import { RenameDialog, type Renaming } from './rename-dialog';
import { offerArchive, offerDelete } from './space-prompts';

interface SpaceRowProps {
  space: Space;
  first: boolean;
  last: boolean;
  onMenu: (space: Space) => void;
}

function SpaceRow({ space, first, last, onMenu }: SpaceRowProps): ReactElement {
  const nudge = (step: -1 | 1): void =>
    void attempt(() => write((tx) => nudgeSpace(tx, space.id, step)));
  return (
    <View
      testID="space-row"
      className={`mb-2 flex-row flex-wrap items-center justify-end p-1 pl-3.5 ${ROW_FRAME}`}
    >
      <Text strong tone={space.archived ? 'soft' : 'ink'} className="max-w-full grow py-2">
        {spaceLabel(space)}
      </Text>
      <View className="flex-row">
        {!space.archived && (
          <>
            <IconButton
              frame="bare"
              icon="arrow-up"
              label={`Move ${space.name} up`}
              disabled={first}
              onPress={() => nudge(-1)}
            />
            <IconButton
              frame="bare"
              icon="arrow-down"
              label={`Move ${space.name} down`}
              disabled={last}
              onPress={() => nudge(1)}
            />
          </>
        )}
        <IconButton
          frame="bare"
          icon="ellipsis-horizontal"
          label={`Actions for ${spaceLabel(space)}`}
          onPress={() => onMenu(space)}
        />
      </View>
    </View>
  );
}

export function SpacesScreen(): ReactElement {
  const spaces = useLiveRead(readSpaces);
  const padding = useContentPadding();
  const [menuFor, setMenuFor] = useState<Space | null>(null);
  const [renaming, setRenaming] = useState<Renaming | null>(null);

  const unarchive = (archived: Space): Promise<void> => {
    const space = { ...archived, archived: false };
    return write((tx) => updateSpace(tx, space)).catch((error: unknown) => {
      if (!(error instanceof NameTaken)) throw error;
      setRenaming({ space, reason: `${error.message} Give this one a new name to un-archive it.` });
    });
  };
  const actionsFor = (space: Space): MenuItem[] => [
    { label: 'Rename', icon: 'create-outline', run: () => setRenaming({ space }) },
    {
      label: space.archived ? 'Un-archive' : 'Archive',
      icon: 'archive-outline',
      run: () => void attempt(() => (space.archived ? unarchive : offerArchive)(space)),
    },
    {
      label: 'Delete',
      icon: 'trash-outline',
      tone: 'danger',
      run: () => void attempt(() => offerDelete(space)),
    },
  ];

  return (
    <Screen back title="Spaces">
      <View className="px-gutter pb-3">
        <AddSpaceForm />
      </View>
      {spaces && (
        <List
          data={spaces}
          keyExtractor={(space) => space.id}
          renderItem={({ item, index }) => (
            <SpaceRow
              space={item}
              first={index === 0}
              last={spaces[index + 1]?.archived ?? true}
              onMenu={setMenuFor}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon="home"
              title="No spaces yet"
              message="Add the rooms and corners of your home above."
            />
          }
          contentContainerStyle={padding}
        />
      )}
      {menuFor && (
        <MenuSheet
          title={menuFor.name}
          items={actionsFor(menuFor)}
          onClosed={() => setMenuFor(null)}
        />
      )}
      {renaming && <RenameDialog {...renaming} onClosed={() => setRenaming(null)} />}
    </Screen>
  );
}
