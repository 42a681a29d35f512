import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { AppText, Touchable } from '../common';

// 35 % opacity, as the alpha of a hex color.
const GLOW_ALPHA = '59';

interface StartButtonProps {
  label: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress: () => void;
}

export function StartButton({ label, isDisabled = false, isBusy = false, onPress }: StartButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useIsShortScreen() ? 96 : 112;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, isDisabled ? styles.disabled : styles.enabled, { width: size, height: size }]}
    >
      {isBusy ? (
        <ActivityIndicator color={isDisabled ? colors.textMuted : colors.onBrand} />
      ) : (
        <AppText
          variant="displayMd"
          color={isDisabled ? 'textMuted' : 'onBrand'}
          align="center"
          allowFontScaling={false}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  enabled: { backgroundColor: colors.brand, boxShadow: `0 6px 24px ${colors.brand}${GLOW_ALPHA}` },
  disabled: { backgroundColor: colors.surfaceInset, borderWidth: 1, borderColor: colors.borderSubtle },
  label: { maxWidth: 84, lineHeight: 28 },
}));
