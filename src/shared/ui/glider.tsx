import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { motion } from '@/shared/theme';

interface GliderProps extends PropsWithChildren {
  /** Where the marked item lies in the parent. */
  x: number;
  width: number;
}

/** Springs its child to the marked item. Reanimated makes it a jump under Reduce Motion. */
export function Glider({ x, width, children }: GliderProps): ReactElement {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(x, motion.spring) }],
  }));
  return (
    <Animated.View
      style={[
        { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none', width },
        position,
      ]}
    >
      {children}
    </Animated.View>
  );
}
