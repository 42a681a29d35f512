import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { durationMs, useTheme } from '../../theme';

interface RowTransitionProps {
  /** The row's distance from the first row. */
  offsetY: number;
  children: ReactNode;
}

/** Slides a row from its previous offset when the order changes. It is opaque, because rows overlap while they move. */
export function RowTransition({ offsetY, children }: RowTransitionProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(0));
  const previousOffsetY = useRef(offsetY);

  useLayoutEffect(() => {
    const distance = previousOffsetY.current - offsetY;
    previousOffsetY.current = offsetY;
    if (distance === 0 || isMotionReduced) return;
    translateY.setValue(distance);
    Animated.timing(translateY, { toValue: 0, duration: durationMs.reorder, useNativeDriver: true }).start();
  }, [isMotionReduced, offsetY, translateY]);

  return (
    <Animated.View style={{ backgroundColor: colors.background, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
