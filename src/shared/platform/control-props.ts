/** What a control needs beyond React Native's own props. Phones need nothing. */
export const controlProps = (_role: string, _activate: () => void): object => ({});

/** Takes a covered screen out of the keyboard's reach. Phones do it themselves. */
export function setCovered(_view: unknown, _covered: boolean): void {}
