import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorToken, MIN_TARGET_SIZE, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 56;

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'text' | 'inverse' | 'danger';

const VARIANT_TOKENS: Record<ButtonVariant, { background: ColorToken; foreground: ColorToken }> = {
  primary: { background: 'brand', foreground: 'onBrand' },
  secondary: { background: 'surfaceInset', foreground: 'textPrimary' },
  outline: { background: 'transparent', foreground: 'textPrimary' },
  text: { background: 'transparent', foreground: 'textPrimary' },
  inverse: { background: 'textPrimary', foreground: 'background' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner at the same width and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'text',
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ActionButtonProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isDisabled ? 'textMuted' : VARIANT_TOKENS[variant].foreground;
  const background = isDisabled && variant !== 'text' ? 'surfaceInset' : VARIANT_TOKENS[variant].background;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        variant === 'outline' && { borderWidth: 1, borderColor: colors.borderControl },
        style,
      ]}
    >
      <Row gap={isCompact ? 6 : 8} justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={foreground} />}
        <AppText variant={isCompact ? 'bodyStrong' : 'heading'} color={foreground} align="center" style={styles.label}>
          {label}
        </AppText>
      </Row>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: 6,
    // A pill around a wrapped label would cut into its corners.
    borderRadius: MIN_HEIGHT / 2,
    justifyContent: 'center',
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
