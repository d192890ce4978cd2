import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { useLiveRead } from '@/shared/db';
import { formatMoney } from '@/shared/lib/money';
import { readSettings, type Settings } from './settings';

const SettingsContext = createContext<Settings | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactElement | null {
  const settings = useLiveRead(readSettings);
  return settings ? <SettingsContext value={settings}>{children}</SettingsContext> : null;
}

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings needs a SettingsProvider');
  return settings;
}

export function useMoneyFormat(): (cents: number) => string {
  const { currencySymbol } = useSettings();
  return (cents) => formatMoney(cents, currencySymbol);
}
