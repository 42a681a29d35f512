import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, space } from '../../theme';
import { AppText, MaxFontScaleContext } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface TopBarProps {
  title: string;
  subtitle?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** One IconButton. */
  trailing?: ReactNode;
}

export function TopBar({ title, subtitle, leading = 'back', onLeadingPress, trailing }: TopBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row gap={4} style={styles.bar}>
      <View style={styles.slot}>
        {leading !== 'none' && (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? navigation.goBack}
          />
        )}
      </View>
      <Column flex={1}>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textMuted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <View style={styles.slot}>{trailing}</View>
    </Row>
  );
}

/** The large title of a tab's root screen. */
export function TabTitleBar({ title, trailing }: Pick<TopBarProps, 'title' | 'trailing'>): ReactElement {
  return (
    <Row justify="space-between" style={styles.tabTitleBar}>
      <AppText role="heading" variant="displayLg">
        {title}
      </AppText>
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{trailing}</MaxFontScaleContext>
    </Row>
  );
}

const styles = StyleSheet.create({
  // zIndex gives the buttons priority over the hitSlop of a link under the bar.
  bar: { zIndex: 1, minHeight: 52, paddingHorizontal: 8, marginBottom: 4 },
  slot: { width: MIN_TARGET_SIZE },
  tabTitleBar: { minHeight: 60, paddingHorizontal: space.gutter, flexWrap: 'wrap', alignContent: 'center' },
});
