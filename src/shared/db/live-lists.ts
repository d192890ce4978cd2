import { useEffect, useEffectEvent, useState } from 'react';
import { useFailure } from '@/shared/lib/use-failure';
import { ListFeed, type ListPlan, type Shown } from './list-feed';
import { useCommits } from './live-read';

export type { ListPlan };

export interface LiveLists<Query, Row> {
  /** Undefined until the first read. After that the old rows stay until new ones are ready. */
  shown: Shown<Query, Row> | undefined;
  /** Reads on in the named list, which has `length` rows now. */
  loadMore: (name: string, length: number, by?: number) => void;
}

/** `plan` is a module-level function, and `query` is plain JSON. */
export function useLiveLists<Query, Row>(
  plan: ListPlan<Query, Row>,
  query: Query,
): LiveLists<Query, Row> {
  const [shown, setShown] = useState<Shown<Query, Row>>();
  const [feed] = useState(() => new ListFeed(plan, setShown));
  const fail = useFailure();

  const show = useEffectEvent(() => void feed.show(query).catch(fail));
  const queryKey = JSON.stringify(query);
  useEffect(() => show(), [queryKey]);
  useCommits((change) => void feed.absorb(change).catch(fail));

  const loadMore = (name: string, length: number, by?: number): void =>
    void feed.extend(name, length, by).catch(fail);
  return { shown, loadMore };
}
