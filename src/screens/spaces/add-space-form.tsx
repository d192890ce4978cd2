import { useState, type ReactElement } from 'react';
import { ensureSpace, findSpaceNamed, SpaceNameField, spaceNameRule } from '@/entities/space';
import { write } from '@/shared/db';
import { problemWith } from '@/shared/lib/field-rules';
import { attempt, toast } from '@/shared/ui';

export function AddSpaceForm(): ReactElement {
  const [name, setName] = useState('');
  const [problem, setProblem] = useState<string>();

  const add = async (): Promise<void> => {
    const invalid = problemWith(spaceNameRule, name);
    if (invalid) return setProblem(invalid);
    const [existing, space] = await write(async (tx) => [
      await findSpaceNamed(tx, name),
      await ensureSpace(tx, name, new Date()),
    ]);
    if (existing) return setProblem(`A space called “${existing.name}” already exists.`);
    setName('');
    toast(`Added “${space?.name}”`);
  };

  return (
    <SpaceNameField
      value={name}
      problem={problem}
      onChangeText={(text) => {
        setProblem(undefined);
        setName(text);
      }}
      onAdd={() => void attempt(add, 'The space could not be added.')}
    />
  );
}
