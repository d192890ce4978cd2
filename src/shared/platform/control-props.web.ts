import type { KeyboardEvent, MouseEvent } from 'react';

export const controlProps = (role: string, activate: () => void): object => ({
  // As on a phone, a tap leaves the cursor and the keyboard where they are.
  onMouseDown: (event: MouseEvent) => {
    if (document.activeElement?.matches('[data-framed]')) event.preventDefault();
  },
  // react-native-web answers the space bar for buttons only.
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    activate();
  },
});

export function setCovered(view: unknown, covered: boolean): void {
  if (view instanceof HTMLElement) view.inert = covered;
}
