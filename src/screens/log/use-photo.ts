import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { importPhoto } from '@/features/entry-actions';
import { pickPhoto, takeInterruptedPhoto, type PhotoSource } from '@/shared/platform/photo-picker';
import { attempt } from '@/shared/ui';
import type { LogSession } from './log-session';

export type PhotoStatus = 'idle' | 'preparing' | { refused: PhotoSource };

const NOT_STORED = 'The photo could not be saved. Your device may be out of space.';

export function usePhoto(session: LogSession): [PhotoStatus, (source: PhotoSource) => void] {
  const [status, setStatus] = useState<PhotoStatus>('idle');
  const latestPick = useRef(0);

  const attach = (uri: string): void => {
    const pick = ++latestPick.current;
    setStatus('preparing');
    const attaching = attempt(
      async () => session.set({ photoPath: await importPhoto(uri) }),
      NOT_STORED,
    );
    session.waitFor(attaching);
    void attaching.then(() => pick === latestPick.current && setStatus('idle'));
  };

  const collect = (obtain: () => Promise<string | null>): void =>
    void attempt(async () => {
      const uri = await obtain().finally(() => session.set({ awaitingPhoto: false }));
      if (uri !== null) attach(uri);
    }, 'The photo could not be recovered. Take it again.');

  const recover = useEffectEvent(() => {
    if (session.values.awaitingPhoto) collect(takeInterruptedPhoto);
  });
  useEffect(() => recover(), []);

  const request = (source: PhotoSource): void =>
    collect(async () => {
      session.set({ awaitingPhoto: true });
      await session.stored();
      const picked = await pickPhoto(source);
      if (picked === 'refused') setStatus({ refused: source });
      return typeof picked === 'string' ? null : picked.uri;
    });

  return [status, request];
}
