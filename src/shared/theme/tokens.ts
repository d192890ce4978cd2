export const palette = {
  page: '#080808',
  card: '#111111',
  field: '#161616',
  line: '#262626',
  raised: '#343434',
  ink: '#F2F2F2',
  soft: '#A3A3A3',
  accent: '#22D3EE',
  danger: '#F87171',
  pink: '#F472B6',
  amber: '#FBBF24',
  green: '#4ADE80',
  stone: '#B8B2AD',
  blue: '#60A5FA',
  violet: '#C084FC',
  orange: '#FB923C',
} as const;

export type Tone = keyof typeof palette;

/** A tone at about 10%, for the ground behind it. */
export const tint = (tone: Tone): string => `${palette[tone]}1A`;

export const radii = { tile: 12, row: 16, card: 22, sheet: 24 } as const;

export const measures = {
  gutter: 20,
  target: 44,
  field: 52,
  dock: 70,
  orb: 64,
  /** How far the centre button rises above the tab bar. */
  rise: 16,
  column: 560,
} as const;

export const MAX_TEXT_SCALE = 2;

/** Font size, line height, and how far it follows the system's text size. Large type grows less. */
export const typeScale = {
  hero: [52, 60, 1.5],
  title: [30, 36, 1.25],
  heading: [22, 28, 1.5],
  section: [17, 22, MAX_TEXT_SCALE],
  body: [15, 20, MAX_TEXT_SCALE],
  secondary: [13, 18, MAX_TEXT_SCALE],
  label: [11, 15, MAX_TEXT_SCALE],
} as const;

export const fontFaces = {
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
  heavy: 'Inter_700Bold',
} as const;

export const ICON_FONT = 'ionicons-subset';

export const motion = {
  fadeMs: 280,
  spring: { damping: 24, stiffness: 320, mass: 0.8 },
} as const;
