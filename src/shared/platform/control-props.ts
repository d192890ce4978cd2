// What keyboards and pointers need in a browser. Phones do all of it themselves.

export const controlProps = (_role: string, _activate: () => void): object => ({});

/** Takes a screen out of reach. The returned function gives it back, with its focus. */
export const coverScreen = (_view: unknown): (() => void) | undefined => undefined;

export const recycledListProps: object = {};
