import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { saveSettings, useSettings } from '@/entities/settings';
import { eraseEverything, useBackup } from '@/features/backup';
import { clearJournalFilters } from '@/features/journal-filter';
import type { WeekStart } from '@/shared/lib/calendar';
import { localDateAndTime } from '@/shared/lib/date-words';
import { useAppNavigation } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import {
  ActionRow,
  attempt,
  Card,
  Divider,
  Screen,
  ScrollingBody,
  Section,
  Segment,
  Text,
  toast,
  useJobDialog,
} from '@/shared/ui';
import { CurrencyField } from './currency-field';
import { EraseDialog } from './erase-dialog';
import { ReminderCard } from './reminder-card';

const WEEK_STARTS: Record<WeekStart, string> = { mon: 'Monday', sun: 'Sunday' };

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const { weekStart, lastExportAt } = useSettings();
  const { exportAll, restoreAll, dialog: backupDialog } = useBackup();
  const [runJob, jobDialog] = useJobDialog();
  const [askingToErase, setAskingToErase] = useState(false);

  const erase = async (): Promise<void> => {
    clearJournalFilters();
    await runJob('Erasing', eraseEverything);
    toast('All data erased');
  };

  return (
    <Screen back title="Settings">
      <ScrollingBody>
        <Card>
          <ActionRow
            leads
            icon="home-outline"
            label="Spaces"
            detail="Add, rename, reorder and archive"
            onPress={() => navigation.navigate('Spaces')}
          />
          <Divider />
          {/* Erase and Restore change the symbol, and a field that was being typed in must follow. */}
          <CurrencyField key={String(askingToErase || backupDialog !== null)} />
          <Divider />
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 px-3.5 py-2.5">
            <Text className="max-w-full grow">Week starts on</Text>
            <Segment
              label="Week starts on"
              options={WEEK_STARTS}
              value={weekStart}
              onChange={(day) => void attempt(() => saveSettings({ weekStart: day }))}
            />
          </View>
        </Card>
        <ReminderCard />
        <Section title="Your data">
          <Text variant="secondary" tone="soft">
            Your records and photos live only on this device, and are left out of cloud backups. To
            move them to a new one, export here and restore there.
          </Text>
          <Card>
            <ActionRow
              icon="share-outline"
              label="Export all data"
              detail={
                lastExportAt
                  ? `Last export: ${localDateAndTime(lastExportAt, today)}`
                  : 'Never exported'
              }
              onPress={exportAll}
            />
            <Divider />
            <ActionRow
              icon="download-outline"
              label="Restore from export"
              detail="Adds what is missing, deletes nothing"
              onPress={restoreAll}
            />
            <Divider />
            <ActionRow
              icon="trash-outline"
              tone="danger"
              label="Erase all data"
              onPress={() => setAskingToErase(true)}
            />
          </Card>
        </Section>
      </ScrollingBody>
      {askingToErase && (
        <EraseDialog
          onClosed={(confirmed) => {
            setAskingToErase(false);
            if (confirmed) void attempt(erase, 'Nothing could be erased. Try again.');
          }}
        />
      )}
      {backupDialog}
      {jobDialog}
    </Screen>
  );
}
