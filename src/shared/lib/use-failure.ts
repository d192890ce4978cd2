import { useCallback, useState } from 'react';

/** Hands a failure from outside rendering to the error boundary, which offers a retry. */
export function useFailure(): (error: unknown) => void {
  const [failure, setFailure] = useState<{ error: unknown }>();
  const fail = useCallback((error: unknown) => setFailure({ error }), []);
  if (failure) throw failure.error;
  return fail;
}
