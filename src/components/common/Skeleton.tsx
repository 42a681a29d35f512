import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { t } from '../../i18n';
import { durationMs, radius, space, useTheme } from '../../theme';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
}

export function SkeletonBlock({ height, width, borderRadius = radius.card }: SkeletonBlockProps): ReactElement {
  return <View style={{ height, width, borderRadius, backgroundColor: useTheme().colors.borderSubtle }} />;
}

/** Pulses the SkeletonBlocks inside it, and reads as one "Loading" element. */
export function SkeletonGroup({ gap = space.cardGap, children }: { gap?: number; children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return;
    const steps = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: durationMs.pulse / 2, useNativeDriver: true }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={{ gap, opacity }}>
      {children}
    </Animated.View>
  );
}
