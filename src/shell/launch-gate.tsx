import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { openDatabase } from '@/shared/db';
import { explain } from '@/shared/lib/refusal';
import { followTheDay } from '@/shared/platform/clock';
import { loadFonts } from '@/shared/platform/launch';
import { markLaunch } from '@/shared/platform/photo-store';
import { TroubleScreen } from './trouble-screen';

const UNREADABLE =
  'Nothing was erased. Free some storage space or restart the device, then try again.';

/** Shows the app once its records are open. A database that will not open is left as it is. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const [state, setState] = useState<'open' | { problem: string }>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    markLaunch();
    return followTheDay();
  }, []);
  useEffect(() => {
    const opening = openDatabase().then(
      () => 'open' as const,
      (error: unknown) => ({ problem: explain(error, UNREADABLE) }),
    );
    void Promise.all([opening, loadFonts()]).then(([result]) => setState(result));
  }, [tries]);

  if (typeof state !== 'object') return state && children;
  return (
    <TroubleScreen
      title="Your records could not be opened"
      message={state.problem}
      onRetry={() => setTries(tries + 1)}
    />
  );
}
