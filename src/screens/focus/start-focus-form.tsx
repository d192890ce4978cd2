import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { beginFocus, targetRule, type FocusSummary } from '@/entities/focus';
import { ensureSpace, spaceNameRule, SpacePicker, type Space } from '@/entities/space';
import { confirmEndFocus } from '@/features/end-focus';
import { write } from '@/shared/db';
import { problemWith } from '@/shared/lib/field-rules';
import { toWesternDigits } from '@/shared/lib/money';
import { attempt, Button, Field, Notice, toast } from '@/shared/ui';

function parseTarget(typed: string): number | null {
  const digits = toWesternDigits(typed).trim();
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

interface StartFocusFormProps {
  spaces: Space[];
  running: FocusSummary | null;
  onStarted: () => void;
}

export function StartFocusForm({ spaces, running, onStarted }: StartFocusFormProps): ReactElement {
  const [spaceId, setSpaceId] = useState<string | null>(null);
  const [newName, setNewName] = useState<string | null>(null);
  const [target, setTarget] = useState('');
  const [tried, setTried] = useState(false);

  const typedName = newName?.trim();
  const targetCount = parseTarget(target);
  const targetProblem = problemWith(targetRule, targetCount);
  const spaceProblem = typedName
    ? problemWith(spaceNameRule, typedName)
    : spaceId === null
      ? 'Choose a space to focus on.'
      : undefined;

  const choose = (id: string | null): void => {
    setSpaceId(id);
    setNewName(null);
  };
  const add = (name: string): void =>
    void attempt(async () => choose((await write((tx) => ensureSpace(tx, name, new Date()))).id));

  const start = async (): Promise<void> => {
    setTried(true);
    if (spaceProblem || targetProblem) return;
    if (running && !(await confirmEndFocus(running, 'One focus runs at a time. '))) return;
    const now = new Date();
    await write(async (tx) => {
      const id =
        typedName || spaceId === null ? (await ensureSpace(tx, typedName ?? '', now)).id : spaceId;
      await beginFocus(tx, { spaceId: id, targetCount }, now);
    });
    toast('Focus started');
    onStarted();
  };

  return (
    <View className="gap-3">
      <View>
        <SpacePicker
          spaces={spaces}
          chosenId={spaceId}
          newName={newName}
          onChoose={choose}
          onNewName={setNewName}
          onAdd={add}
        />
        <Notice message={tried ? spaceProblem : null} />
      </View>
      <View>
        <Field
          label="Target count"
          placeholder="Target count (optional)"
          inputMode="numeric"
          value={target}
          invalid={tried && targetProblem !== undefined}
          onChangeText={setTarget}
        />
        <Notice message={tried ? targetProblem : null} />
      </View>
      <Button
        kind={running ? 'plain' : 'primary'}
        label="Start focus"
        onPress={() => void attempt(start, 'The focus could not be started.')}
      />
    </View>
  );
}
