import { useEffect, useState, type ReactElement } from 'react';
import { Dialog, DialogChoices, type ChoicesProps } from './dialog';

interface Question extends Omit<ChoicesProps, 'onAnswer' | 'disabled'> {
  title: string;
  message: string;
}

interface Asking {
  question: Question;
  answer?: boolean;
  resolve: (confirmed: boolean) => void;
}

const hosts: ((asking: Asking) => void)[] = [];

/** Resolves once the dialog has closed, so the next step can open or close another layer. */
export const ask = (question: Question): Promise<boolean> =>
  new Promise((resolve) => hosts[hosts.length - 1]?.({ question, resolve }));

export const tell = (title: string, message: string): Promise<unknown> =>
  ask({ title, message, confirm: 'OK', cancel: null });

/** The host mounted last shows questions: iOS hides the root's behind a modal screen. */
export function QuestionHost(): ReactElement | null {
  const [asking, setAsking] = useState<Asking | null>(null);
  useEffect(() => {
    hosts.push(setAsking);
    return () => void hosts.splice(hosts.indexOf(setAsking), 1);
  }, []);
  if (!asking) return null;

  const { title, message, ...choices } = asking.question;
  const answer = (confirmed: boolean): void => setAsking({ ...asking, answer: confirmed });
  return (
    <Dialog
      title={title}
      message={message}
      open={asking.answer === undefined}
      onRequestClose={() => answer(false)}
      onClosed={() => {
        setAsking(null);
        asking.resolve(asking.answer === true);
      }}
    >
      <DialogChoices {...choices} onAnswer={answer} />
    </Dialog>
  );
}
