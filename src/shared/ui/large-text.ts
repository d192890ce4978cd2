import { useTextScale } from '@/shared/platform/text-scale';

/** Past this size, what stood side by side has to stack. */
export const useLargeText = (): boolean => useTextScale() > 1.3;
