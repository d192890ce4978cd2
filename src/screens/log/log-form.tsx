import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSettings } from '@/entities/settings';
import { AboveKeyboard, FormScroll, type FormScrollHandle } from '@/shared/platform/keyboard';
import { measures } from '@/shared/theme';
import { Button } from '@/shared/ui';
import { FollowThroughField } from './fields/follow-through-field';
import { NameField } from './fields/name-field';
import { NoteField } from './fields/note-field';
import { OutcomeField } from './fields/outcome-field';
import { PhotoField } from './fields/photo-field';
import { SpaceField } from './fields/space-field';
import { SuggestionStrip } from './fields/suggestion-strip';
import { TimeField } from './fields/time-field';
import { ValueField } from './fields/value-field';
import { DraftBanner } from './draft-banner';
import type { LogOpening } from './log-opening';
import { LogSession } from './log-session';
import type { LogValues } from './log-values';
import { SessionContext } from './session-context';
import { usePhoto } from './use-photo';
import { useSaving } from './use-saving';

type FieldName = keyof LogValues;

const FOOTER_CLEARANCE = 110;

// Binds the session's form to React. On its own, so that a change of errors redraws nothing else.
function FormBinding({ session }: { session: LogSession }): null {
  useForm({ formControl: session.form.formControl });
  return null;
}

export function LogForm({ opening }: { opening: LogOpening }): ReactElement {
  const { currencySymbol } = useSettings();
  const [session] = useState(() => new LogSession(opening, currencySymbol));
  const [photoStatus, requestPhoto] = usePhoto(session);
  const { bottom } = useSafeAreaInsets();
  const animated = !useReducedMotion();
  const scroll = useRef<FormScrollHandle>(null);
  const tops = useRef<Partial<Record<FieldName, number>>>({});

  const noteTop = (field: FieldName, event: LayoutChangeEvent): void => {
    tops.current[field] = event.nativeEvent.layout.y;
  };
  const save = useSaving(session, ([first]) => {
    if (!first) return;
    session.form.setFocus(first);
    scroll.current?.scrollTo({ y: tops.current[first] ?? 0, animated });
  });

  return (
    <SessionContext value={session}>
      <FormBinding session={session} />
      <FormScroll
        ref={scroll}
        clearance={FOOTER_CLEARANCE}
        contentContainerStyle={{
          paddingHorizontal: measures.gutter,
          paddingBottom: measures.gutter,
        }}
      >
        <DraftBanner />
        <NameField onPhoto={requestPhoto} onNext={() => save(true)} />
        <SuggestionStrip />
        <OutcomeField />
        <PhotoField status={photoStatus} />
        <View className="pt-2" onLayout={(event) => noteTop('newSpaceName', event)}>
          <SpaceField />
        </View>
        <View className="pt-2" onLayout={(event) => noteTop('when', event)}>
          <TimeField />
        </View>
        <View className="pt-2" onLayout={(event) => noteTop('value', event)}>
          <ValueField />
        </View>
        <View onLayout={(event) => noteTop('nextStep', event)}>
          <FollowThroughField />
        </View>
        <View onLayout={(event) => noteTop('note', event)}>
          <NoteField />
        </View>
      </FormScroll>
      <AboveKeyboard inset={bottom}>
        <View
          className="flex-row gap-2.5 border-t border-line bg-card px-gutter pt-2"
          style={{ paddingBottom: bottom + 8 }}
        >
          {!opening.edited && (
            <Button
              kind="plain"
              label="Save & next"
              className="flex-1"
              onPress={() => save(true)}
            />
          )}
          <Button label="Save" className="flex-1" onPress={() => save(false)} />
        </View>
      </AboveKeyboard>
    </SessionContext>
  );
}
