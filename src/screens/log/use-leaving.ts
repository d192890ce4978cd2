import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAppNavigation } from '@/shared/navigation';
import { ask, attempt } from '@/shared/ui';
import type { LogSession } from './log-session';

/** Asks before any way out discards something. The returned function leaves without asking. */
export function useLeaving(session: LogSession): (afterwards: () => void) => void {
  const navigation = useAppNavigation();
  const unsaved = useStore(session.state, (state) => state.unsaved);
  const [leaving, setLeaving] = useState(false);
  const afterClosing = useRef<() => void>(undefined);

  usePreventRemove(unsaved && !leaving, ({ data }) => {
    void ask({
      title: session.opening.edited ? 'Discard your changes?' : 'Discard this item?',
      message: 'What you entered has not been saved.',
      confirm: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    }).then(async (confirmed) => {
      if (!confirmed) return;
      // A failing disk must not trap the user in the form.
      await attempt(() => session.discard(), 'The draft could not be removed.');
      navigation.dispatch(data.action);
    });
  });

  // The guard also catches our own goBack, so it is lifted a render earlier.
  useEffect(() => {
    if (leaving) navigation.goBack();
  }, [leaving, navigation]);
  // By now this screen's toast host has gone, and a toast reaches the root's.
  useEffect(() => () => afterClosing.current?.(), []);

  return (afterwards) => {
    afterClosing.current = afterwards;
    setLeaving(true);
  };
}
