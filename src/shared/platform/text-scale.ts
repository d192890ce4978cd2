import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@/shared/theme';

export const useTextScale = (): number => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
