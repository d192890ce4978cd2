import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { Job } from '@/shared/lib/job';
import { palette } from '@/shared/theme';
import { Button } from './button';
import { Dialog } from './dialog';
import { Meter } from './meter';

interface Running {
  title: string;
  share?: number;
  cancel?: () => void;
  /** Set when the work has ended; hands over its result once the dialog has gone. */
  settle?: () => void;
}

export type RunJob = <T>(
  title: string,
  work: (job: Job) => Promise<T>,
  options?: { cancellable?: boolean },
) => Promise<T>;

// iOS drops a modal that is closed while it is still being presented.
const whenShown = (): [Promise<void>, () => void] => {
  let shown!: () => void;
  return [new Promise((resolve) => (shown = resolve)), shown];
};

/** Long work behind a progress dialog. Render the element; the promise settles after it closes. */
export function useJobDialog(): [RunJob, ReactElement | null] {
  const [running, setRunning] = useState<(Running & { onShown: () => void }) | null>(null);
  const busy = useRef(false);
  const update = (patch: Partial<Running>): void =>
    setRunning((now) => now && { ...now, ...patch });

  const run: RunJob = async (title, work, { cancellable } = {}) => {
    // A second tap can land before the dialog is up.
    if (busy.current) return new Promise(() => undefined);
    busy.current = true;
    const controller = new AbortController();
    const [shown, onShown] = whenShown();
    setRunning({ title, onShown, cancel: cancellable ? () => controller.abort() : undefined });
    await shown;
    let percent = -1;
    const result = work({
      signal: controller.signal,
      report(share) {
        if (Math.floor(share * 100) === percent) return;
        percent = Math.floor(share * 100);
        update({ share: percent / 100 });
      },
    });
    await result.catch(() => undefined);
    await new Promise<void>((settle) => update({ settle }));
    busy.current = false;
    return result;
  };

  const dialog = running && (
    <Dialog
      title={running.title}
      open={!running.settle}
      onShown={running.onShown}
      onRequestClose={() => running.cancel?.()}
      onClosed={() => {
        setRunning(null);
        running.settle?.();
      }}
    >
      {running.share === undefined ? (
        <ActivityIndicator aria-label={running.title} color={palette.accent} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={running.title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(running.share * 100)}
          className="py-2"
        >
          <Meter share={running.share} />
        </View>
      )}
      {running.cancel && <Button kind="plain" label="Cancel" onPress={running.cancel} />}
    </Dialog>
  );
  return [run, dialog];
}
