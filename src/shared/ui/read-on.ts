import { useEffect, useEffectEvent } from 'react';

interface ReadOnProps {
  list: string;
  length: number;
  onReached: (list: string, length: number) => void;
}

/** Stands in a list's last rows, so that drawing one asks for the next page. */
export function ReadOn({ list, length, onReached }: ReadOnProps): null {
  const reached = useEffectEvent(onReached);
  useEffect(() => reached(list, length), [list, length]);
  return null;
}
