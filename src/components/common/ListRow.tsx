import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { type ColorToken, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  /** A decoration, which gives its width to large text. */
  leading?: ReactNode;
  /** Defaults to a chevron in a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {!hasLargeText && leading}
      <Column flex={1} gap={2}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={hasLargeText ? undefined : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textMuted" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: space.cardPadding,
  },
});
