import type { Tone } from '@/shared/theme';
import type { IconName } from '@/shared/ui';

export const OUTCOMES = ['donate', 'sell', 'recycle', 'trash', 'relocate', 'use_up'] as const;

export type Outcome = (typeof OUTCOMES)[number];

export const OUTCOME_LOOKS: Record<Outcome, { label: string; tone: Tone; icon: IconName }> = {
  donate: { label: 'Donate', tone: 'pink', icon: 'heart' },
  sell: { label: 'Sell', tone: 'amber', icon: 'pricetag' },
  recycle: { label: 'Recycle', tone: 'green', icon: 'leaf' },
  trash: { label: 'Trash', tone: 'stone', icon: 'trash' },
  relocate: { label: 'Relocate', tone: 'blue', icon: 'swap-horizontal' },
  use_up: { label: 'Use up', tone: 'violet', icon: 'hourglass' },
};

/** Donate and Sell carry a value, and need follow-through unless the user says otherwise. */
export const passesOn = (outcome: Outcome | null): boolean =>
  outcome === 'donate' || outcome === 'sell';
