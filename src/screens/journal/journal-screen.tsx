import { useEffect, useState, type ReactElement } from 'react';
import { narrows, sumOf, type JournalRow } from '@/entities/entry';
import { updateSettings, useSettings, type JournalView } from '@/entities/settings';
import { useBackup } from '@/features/backup';
import { filterFor, useJournalState } from '@/features/journal-filter';
import { write } from '@/shared/db';
import { useAppNavigation } from '@/shared/navigation';
import { useToday } from '@/shared/platform/clock';
import { attempt, Screen, Segment, useLargeText } from '@/shared/ui';
import { FilterBar } from './filter-bar';
import type { JournalQuery } from './journal-items';
import { JournalList } from './journal-list';
import { RowMenu, ViewMenu } from './journal-menus';
import { endSelection, useSelection } from './selection';
import { SelectionBar } from './selection-bar';
import { SummaryLine } from './summary-line';
import { useJournal } from './use-journal';

const VIEWS: Record<JournalView, string> = { day: 'By day', space: 'By space' };

export function JournalScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { weekStart, journalView } = useSettings();
  const [chosenView, setView] = useState<JournalView>();
  const view = chosenView ?? journalView;
  const [toggles, setToggles] = useState<JournalQuery['toggles']>([]);
  const [menu, setMenu] = useState<JournalRow | 'view' | null>(null);
  const choices = useJournalState((state) => state.choices);
  const selecting = useSelection((selection) => selection.active);
  const filter = filterFor(choices, useToday(), weekStart);
  const journal = useJournal({ view, filter, toggles });
  const { tallies, allTallies, spaces } = journal;
  const { exportCsv, dialog: csvDialog } = useBackup();
  // Large text would leave the rows no room under fixed controls.
  const controlsScroll = useLargeText() && !selecting;

  // A selection must not outlive what it showed: a filter can hide it, and another screen erase it.
  const filterKey = JSON.stringify(filter);
  useEffect(() => endSelection, [filterKey]);
  useEffect(() => navigation.addListener('blur', endSelection), [navigation]);

  // Last, so that it is queued behind the view's own reads.
  useEffect(() => {
    if (!chosenView) return;
    const remember = (): Promise<void> =>
      write((tx) => updateSettings(tx, { journalView: chosenView }), { quiet: true });
    void attempt(remember, 'The chosen view could not be remembered.');
  }, [chosenView]);

  const toggleSpace = (spaceId: string | null, open: boolean): void =>
    setToggles((old) => [...old.filter((toggle) => toggle.spaceId !== spaceId), { spaceId, open }]);
  const closeMenu = (): void => setMenu(null);

  const nothingLogged =
    journal.items?.length === 0 &&
    !narrows(filter) &&
    !narrows(journal.shown?.query.filter ?? filter);
  const controls = nothingLogged ? null : (
    <>
      {selecting ? (
        <SelectionBar filter={filter} matching={sumOf(tallies ?? []).items} spaces={spaces} />
      ) : (
        <FilterBar tallies={allTallies} spaces={spaces} />
      )}
      {!selecting && (
        <SummaryLine
          filter={filter}
          tallies={tallies}
          spaces={spaces}
          onMenu={() => setMenu('view')}
        />
      )}
    </>
  );

  return (
    <Screen
      title="Journal"
      aside={<Segment label="View" options={VIEWS} value={view} onChange={setView} />}
    >
      {!controlsScroll && controls}
      <JournalList
        journal={journal}
        header={controlsScroll ? controls : null}
        onToggleSpace={toggleSpace}
        onMenu={setMenu}
      />
      {menu === 'view' && (
        <ViewMenu filter={filter} onExportCsv={() => exportCsv(filter)} onClosed={closeMenu} />
      )}
      {menu !== null && menu !== 'view' && <RowMenu row={menu} onClosed={closeMenu} />}
      {csvDialog}
    </Screen>
  );
}
