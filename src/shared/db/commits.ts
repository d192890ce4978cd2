/** What one or more commits changed, so that long lists can patch themselves. */
export interface Change {
  ids: Set<string>;
  /** Too much changed to name: read again from the start. */
  everything: boolean;
}

const MAX_NAMED_IDS = 500;

export const noChange = (): Change => ({ ids: new Set(), everything: false });

export function addToChange(change: Change, ids: Iterable<string> | 'everything'): void {
  if (ids === 'everything') change.everything = true;
  else if (!change.everything) for (const id of ids) change.ids.add(id);
  if (change.ids.size > MAX_NAMED_IDS) change.everything = true;
  if (change.everything) change.ids.clear();
}

export const mergeChange = (into: Change, other: Change): void =>
  addToChange(into, other.everything ? 'everything' : other.ids);

const listeners = new Set<(change: Change) => void>();

export function onCommit(listener: (change: Change) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function announceCommit(change: Change): void {
  for (const listener of [...listeners]) listener(change);
}
