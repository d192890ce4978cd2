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

export function coverScreen(view: unknown): (() => void) | undefined {
  if (!(view instanceof HTMLElement)) return undefined;
  const focused = view.querySelector<HTMLElement>('[tabindex]:focus');
  view.inert = true;
  return () => {
    view.inert = false;
    if (document.activeElement === document.body) focused?.focus({ preventScroll: true });
  };
}

const middleOf = (element: Element): number => {
  const { top, bottom } = element.getBoundingClientRect();
  return (top + bottom) / 2;
};

// Recycled rows stand in the page in any order, so Tab has to follow where they are drawn.
function tabInDrawnOrder(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== 'Tab') return;
  const inPage = [...event.currentTarget.querySelectorAll<HTMLElement>('[tabindex="0"], input')];
  const drawn = [...inPage].sort((a, b) => Math.trunc((middleOf(a) - middleOf(b)) / 8));
  const index = drawn.indexOf(event.target as HTMLElement);
  if (index < 0) return;
  const next = drawn[index + (event.shiftKey ? -1 : 1)];
  if (next) {
    event.preventDefault();
    next.focus();
  } else {
    // From this end of the list, the browser's own step leaves it.
    inPage.at(event.shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  }
}

export const recycledListProps: object = { onKeyDown: tabInDrawnOrder };
