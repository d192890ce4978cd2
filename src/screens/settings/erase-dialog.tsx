import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog, DialogChoices, Field } from '@/shared/ui';

const WORD = 'ERASE';

export function EraseDialog({
  onClosed,
}: {
  onClosed: (confirmed: boolean) => void;
}): ReactElement {
  const [typed, setTyped] = useState('');
  const [answer, setAnswer] = useState<boolean>();
  return (
    <Dialog
      title="Erase all data?"
      message={`Every entry, photo, space and setting on this device will be gone for good. Type ${WORD} to confirm.`}
      open={answer === undefined}
      onRequestClose={() => setAnswer(false)}
      onClosed={() => onClosed(answer === true)}
    >
      <View>
        <Field
          autoFocus
          label={`Type ${WORD}`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <DialogChoices
        destructive
        confirm="Erase"
        disabled={typed.trim() !== WORD}
        onAnswer={setAnswer}
      />
    </Dialog>
  );
}
