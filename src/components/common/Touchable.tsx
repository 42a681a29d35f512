import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { acceptTap } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Counts every tap of a quick series, as a stepper does. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the app's pressed feedback, for which a double tap is one press. Its role defaults to button. */
export function Touchable({ onPress, isRepeatable, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={(event) => {
        if (isRepeatable || acceptTap(event)) onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
