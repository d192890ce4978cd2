import type { ReactElement } from 'react';
import { ensureSpace, readSpacesByUse, SpacePicker } from '@/entities/space';
import { useLiveRead, write } from '@/shared/db';
import { attempt, Section } from '@/shared/ui';
import { useLogField, useSession } from '../session-context';

export function SpaceField(): ReactElement {
  const session = useSession();
  const { spaces: atOpening, focus } = session.opening;
  const { value: spaceId } = useLogField('spaceId');
  const { value: newName, problem, set: setNewName, attach } = useLogField('newSpaceName');
  const current = useLiveRead(readSpacesByUse);
  // An edited entry keeps its archived space.
  const spaces = current ? [...atOpening.filter((space) => space.archived), ...current] : atOpening;

  const choose = (id: string | null): void =>
    session.set({ spaceId: id, spaceChosen: true, newSpaceName: null });
  const add = (name: string): void => {
    if (newName !== null) session.form.setFocus('name');
    session.waitFor(
      attempt(async () => {
        choose((await write((tx) => ensureSpace(tx, name, new Date()))).id);
      }, 'The space could not be added.'),
    );
  };

  return (
    <Section title="Space">
      <SpacePicker
        spaces={spaces}
        chosenId={spaceId}
        focusId={focus?.spaceId}
        newName={newName}
        newNameProblem={problem}
        newNameRef={attach}
        onChoose={choose}
        onNewName={setNewName}
        onAdd={add}
      />
    </Section>
  );
}
