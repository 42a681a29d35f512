import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, typography } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

// A control under the link wins where their targets overlap, so the slop above makes up the height.
const MIN_GAP_BELOW = 6;

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'captionStrong' | 'bodyStrong';
  accessibilityLabel?: string;
}

export function TextLink({
  label,
  onPress,
  icon,
  variant = 'captionStrong',
  accessibilityLabel = label,
}: TextLinkProps): ReactElement {
  const missingHeight = MIN_TARGET_SIZE - typography[variant].lineHeight;
  const slop = missingHeight / 2;
  const hitSlop = { top: missingHeight - MIN_GAP_BELOW, bottom: slop, left: slop, right: slop };
  return (
    <Touchable aria-label={accessibilityLabel} hitSlop={hitSlop} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} size={16} color="brandText" />}
      <AppText variant={variant} color="brandText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
