import type { ReactElement } from 'react';
import type { EntryFilter, JournalRow } from '@/entities/entry';
import { confirmAndDelete } from '@/features/entry-actions';
import { useAppNavigation } from '@/shared/navigation';
import { MenuSheet, type MenuItem } from '@/shared/ui';
import { setMatchingSelected, setSelected, startSelection } from './selection';

export function RowMenu({
  row,
  onClosed,
}: {
  row: JournalRow;
  onClosed: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const items: MenuItem[] = [
    {
      label: 'Edit',
      icon: 'create-outline',
      run: () => navigation.navigate('Log', { edit: row.id }),
    },
    {
      label: 'Log another like this',
      icon: 'copy-outline',
      run: () => navigation.navigate('Log', { like: row.id }),
    },
    { label: 'Select', icon: 'checkmark-circle-outline', run: () => setSelected([row], true) },
    {
      label: 'Delete',
      icon: 'trash-outline',
      tone: 'danger',
      run: () => void confirmAndDelete(row),
    },
  ];
  return <MenuSheet title={row.name} items={items} onClosed={onClosed} />;
}

interface ViewMenuProps {
  filter: EntryFilter;
  onExportCsv: () => void;
  onClosed: () => void;
}

export function ViewMenu({ filter, onExportCsv, onClosed }: ViewMenuProps): ReactElement {
  const items: MenuItem[] = [
    { label: 'Select', icon: 'checkmark-circle-outline', run: startSelection },
    { label: 'Select all', icon: 'checkmark-done', run: () => setMatchingSelected(filter, true) },
    {
      label: 'Export as CSV',
      detail: 'These entries, for a spreadsheet',
      icon: 'share-outline',
      run: onExportCsv,
    },
  ];
  return <MenuSheet title="Entries shown" items={items} onClosed={onClosed} />;
}
