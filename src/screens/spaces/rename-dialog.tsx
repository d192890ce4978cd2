import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { updateSpace, type Space } from '@/entities/space';
import { write } from '@/shared/db';
import { explain } from '@/shared/lib/refusal';
import { Dialog, DialogChoices, Field, Notice } from '@/shared/ui';

export interface Renaming {
  /** As it should be saved, apart from the name. */
  space: Space;
  reason?: string;
}

export function RenameDialog({
  space,
  reason,
  onClosed,
}: Renaming & { onClosed: () => void }): ReactElement {
  const [name, setName] = useState(space.name);
  const [problem, setProblem] = useState<string>();
  const [open, setOpen] = useState(true);

  // A failed write is shown here too, since a toast would be behind the dialog.
  const save = (): void =>
    void write((tx) => updateSpace(tx, { ...space, name })).then(
      () => setOpen(false),
      (error: unknown) => setProblem(explain(error, 'The name could not be saved. Try again.')),
    );

  return (
    <Dialog
      title="Rename space"
      message={reason}
      open={open}
      onRequestClose={() => setOpen(false)}
      onClosed={onClosed}
    >
      <View>
        <Field
          autoFocus
          label="New name"
          returnKeyType="done"
          value={name}
          invalid={problem !== undefined}
          onChangeText={(text) => {
            setProblem(undefined);
            setName(text);
          }}
          onSubmitEditing={save}
        />
        <Notice message={problem} />
      </View>
      <DialogChoices
        confirm="Save"
        onAnswer={(confirmed) => (confirmed ? save() : setOpen(false))}
      />
    </Dialog>
  );
}
