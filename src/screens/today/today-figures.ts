import { countLogged, readStreak } from '@/entities/entry';
import { readActiveFocus, type FocusSummary } from '@/entities/focus';
import { countTasks } from '@/entities/task';
import type { Sql } from '@/shared/db';
import type { Day } from '@/shared/lib/calendar';

export interface TodayFigures {
  count: number;
  streak: number;
  toDo: number;
  focus: FocusSummary | null;
  empty: boolean;
}

export async function readTodayFigures(sql: Sql, today: Day): Promise<TodayFigures> {
  const count = await countLogged(sql, { from: today, to: today });
  return {
    count,
    streak: await readStreak(sql, today),
    toDo: await countTasks(sql, 'todo'),
    focus: await readActiveFocus(sql),
    empty: count === 0 && (await countLogged(sql)) === 0,
  };
}
