import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OutcomeTag, Thumbnail } from '@/entities/entry';
import { confirmAndDelete } from '@/features/entry-actions';
import { useLiveRead } from '@/shared/db';
import { localDateAndTime } from '@/shared/lib/date-words';
import { useAppNavigation, type RouteProps } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import { Button, EmptyState, Heading, IconButton, Screen, ScrollingBody, Text } from '@/shared/ui';
import { readEntryDetails, type EntryDetails } from './entry-details';
import { EntryFacts, FollowThroughCard } from './entry-facts';
import { EntryPhoto } from './entry-photo';

function EntryBody({ details }: { details: EntryDetails }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { id, name, outcome, photoPath, createdAt, updatedAt } = details.entry;
  const changed = updatedAt === createdAt ? '' : `\nChanged: ${localDateAndTime(updatedAt, today)}`;
  return (
    <ScrollingBody>
      {photoPath !== null && <EntryPhoto path={photoPath} name={name} />}
      <View className="flex-row items-center gap-3 py-2">
        {photoPath === null && <Thumbnail outcome={outcome} photoPath={null} />}
        <View className="flex-1 items-start gap-1">
          <Heading variant="heading" className="max-w-full">
            {name}
          </Heading>
          <OutcomeTag outcome={outcome} />
        </View>
      </View>
      <EntryFacts {...details} />
      <FollowThroughCard {...details} />
      <Button
        kind="plain"
        icon="copy-outline"
        label="Log another like this"
        onPress={() => navigation.navigate('Log', { like: id })}
      />
      <Text variant="secondary" tone="soft" className="text-center">
        {`Added: ${localDateAndTime(createdAt, today)}${changed}`}
      </Text>
    </ScrollingBody>
  );
}

export function EntryDetailScreen({ route }: RouteProps<'Entry'>): ReactElement {
  const { id } = route.params;
  const navigation = useAppNavigation();
  const details = useLiveRead(readEntryDetails, id);

  const actions = details && (
    <View className="flex-row gap-2">
      <Button kind="pill" label="Edit" onPress={() => navigation.navigate('Log', { edit: id })} />
      <IconButton
        icon="trash-outline"
        tone="danger"
        label="Delete"
        onPress={() =>
          void confirmAndDelete(details.entry).then(
            (deleted) => deleted && navigation.isFocused() && navigation.goBack(),
          )
        }
      />
    </View>
  );
  return (
    <Screen back title="Entry" aside={actions}>
      {details && <EntryBody details={details} />}
      {details === null && (
        <EmptyState
          icon="trash-outline"
          title="This entry no longer exists"
          message="It was deleted, or the link is wrong."
          action={{
            label: 'Open the Journal',
            onPress: () => navigation.popTo('Tabs', { screen: 'Journal' }),
          }}
        />
      )}
    </Screen>
  );
}
