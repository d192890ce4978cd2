import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFailure } from '@/shared/lib/use-failure';
import { mergeChange, noChange, onCommit, type Change } from './commits';
import { read, type Sql } from './connection';

/** Calls back after each commit. A hidden screen is told once, when it is shown again. */
export function useCommits(listener: (change: Change) => void): void {
  const screen = use(NavigationContext);
  const tell = useEffectEvent(listener);

  useEffect(() => {
    let waiting: Change | null = null;
    const deliver = (): void => {
      if (!waiting || screen?.isFocused() === false) return;
      const change = waiting;
      waiting = null;
      tell(change);
    };
    const stopCommits = onCommit((change) => {
      mergeChange((waiting ??= noChange()), change);
      deliver();
    });
    const stopFocus = screen?.addListener('focus', deliver);
    return () => {
      stopCommits();
      stopFocus?.();
    };
  }, [screen]);
}

/**
 * The result of `query`, kept current; undefined until the first read. The old result stays while
 * a new one is read. `query` is a module-level function, and `args` and its result are plain JSON.
 */
export function useLiveRead<Args extends unknown[], T>(
  query: (sql: Sql, ...args: Args) => Promise<T>,
  ...args: Args
): T | undefined {
  const [result, setResult] = useState<T>();
  const fail = useFailure();
  const latest = useRef(0);

  const refresh = (): void => {
    const ticket = ++latest.current;
    read(async (sql) => {
      // A later keystroke or commit has queued a newer read.
      if (ticket !== latest.current) return;
      const next = await query(sql, ...args);
      setResult((old) => (JSON.stringify(old) === JSON.stringify(next) ? old : next));
    }).catch(fail);
  };
  const refreshForArgs = useEffectEvent(refresh);
  const argsKey = JSON.stringify(args);

  useEffect(() => refreshForArgs(), [argsKey]);
  useCommits(refresh);
  return result;
}
