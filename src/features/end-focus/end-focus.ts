import { endActiveFocus, focusDays, focusTally, type FocusSummary } from '@/entities/focus';
import { write } from '@/shared/db';
import type { Day } from '@/shared/lib/calendar';
import { counted } from '@/shared/lib/number-words';
import { currentDay } from '@/shared/platform/clock';
import { ask, attempt, toast } from '@/shared/ui';

/** "14 of 30 items in 3 days". */
export const describeFocus = (focus: FocusSummary, today: Day): string =>
  `${focusTally(focus)} in ${counted(focusDays(focus, today), 'day')}`;

/** Resolves to whether the focus was ended. */
export async function confirmEndFocus(focus: FocusSummary, lead = ''): Promise<boolean> {
  const summary = describeFocus(focus, currentDay());
  const confirmed = await ask({
    title: `End the focus on ${focus.spaceName}?`,
    message: `${lead}You cleared ${summary}. It will be kept under past focuses.`,
    confirm: 'End focus',
    cancel: 'Keep going',
  });
  return (
    confirmed &&
    attempt(async () => {
      await write((tx) => endActiveFocus(tx, new Date()));
      toast(`${focus.spaceName}: ${summary}`);
    })
  );
}
