import { createContext, use } from 'react';
import { useController } from 'react-hook-form';
import type { LogSession } from './log-session';
import type { LogValues } from './log-values';

export const SessionContext = createContext<LogSession | null>(null);

export function useSession(): LogSession {
  const session = use(SessionContext);
  if (!session) throw new Error('A Log field stands outside the Log form');
  return session;
}

interface LogField<Value> {
  value: Value;
  problem: string | undefined;
  set: (value: Value) => void;
  /** Lets the form move the cursor to this field. */
  attach: (input: unknown) => void;
}

export function useLogField<Name extends keyof LogValues>(name: Name): LogField<LogValues[Name]> {
  const session = useSession();
  const { field, fieldState } = useController({ control: session.form.control, name });
  return {
    value: field.value as LogValues[Name],
    problem: fieldState.error?.message,
    set: (value) => session.set({ [name]: value }),
    attach: field.ref,
  };
}
