import { MAX_TEXT_SCALE } from '@/shared/theme';

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => Math.min(scale, MAX_TEXT_SCALE);
