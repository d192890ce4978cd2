import { createContext, use, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { explain } from '@/shared/lib/refusal';
import { announce } from '@/shared/platform/announce';
import { motion } from '@/shared/theme';
import { Button } from './button';
import { Icon } from './icon';
import { COLUMN } from './screen';
import { Text } from './text';

interface Note {
  message: string;
  failed?: boolean;
  undo?: () => Promise<unknown>;
}

const SHORT_MS = 3500;
const LONG_MS = 7000;

function show(note: Note): void {
  announce(note.undo ? `${note.message}. Undo is available.` : note.message);
  const long = note.undo !== undefined || note.failed === true;
  Toast.show({ type: 'note', props: note, visibilityTime: long ? LONG_MS : SHORT_MS });
}

export const toast = (message: string, undo?: Note['undo']): void => show({ message, undo });

export const toastProblem = (message: string): void => show({ message, failed: true });

/** Runs an action, and reports its failure in a toast. Resolves to whether it worked. */
export async function attempt(
  action: () => Promise<unknown>,
  failure = 'That could not be saved. Nothing was changed.',
): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    toastProblem(explain(error, failure));
    return false;
  }
}

const RoomOnRight = createContext(0);

function NoteCard({ isVisible, hide, props }: ToastConfigParams<Note>): ReactElement {
  const { message, failed, undo } = props;
  const room = use(RoomOnRight);
  // The library only slides a toast away, which would leave its Undo in reach of a keyboard.
  return (
    <View role="status" pointerEvents="box-none" className={`px-3 ${COLUMN}`}>
      {isVisible && (
        <View
          className="min-h-target flex-row items-center gap-2 rounded-row border border-raised bg-line pl-3 pr-1"
          style={{ marginRight: failed ? 0 : room }}
        >
          <Icon
            name={failed ? 'alert-circle' : 'checkmark-circle'}
            tone={failed ? 'danger' : 'green'}
            size={20}
          />
          <Text
            variant="secondary"
            numberOfLines={room && !failed ? 2 : undefined}
            className="flex-1 py-1 pr-2"
          >
            {message}
          </Text>
          {undo && (
            <Button
              kind="link"
              label="Undo"
              onPress={() => {
                hide();
                void attempt(undo, 'That could not be undone.');
              }}
            />
          )}
        </View>
      )}
    </View>
  );
}

const config = { note: (params: ToastConfigParams<Note>) => <NoteCard {...params} /> };

interface ToastHostProps {
  edge: 'top' | 'bottom';
  offset: number;
  /** Width to leave free for a control that Undo must not be mistaken for. */
  roomOnRight?: number;
}

/** The host mounted last shows toasts: iOS hides the root's behind a modal screen. */
export function ToastHost({ edge, offset, roomOnRight = 0 }: ToastHostProps): ReactElement {
  const duration = useReducedMotion() ? 0 : motion.fadeMs / 2;
  return (
    <RoomOnRight value={roomOnRight}>
      <Toast
        config={config}
        position={edge}
        topOffset={offset}
        bottomOffset={offset}
        animationConfig={{ type: 'timing', duration }}
      />
    </RoomOnRight>
  );
}
