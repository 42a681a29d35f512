import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText, Icon, Row, Touchable } from '../components/common';
import { t } from '../i18n';
import { createThemedStyles } from '../theme';

const TABS = [
  { name: 'Run', icon: 'stopwatch' },
  { name: 'Races', icon: 'flag' },
  { name: 'Challenges', icon: 'trophy' },
  { name: 'Progress', icon: 'stats-chart' },
  { name: 'Profile', icon: 'person' },
] as const;
// iOS has no trait for tablist, and Android throws on tabbar.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRoute = state.routes[state.index];

  function selectTab(name: string): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    // useScrollToTop listens for tabPress.
    if (name === selectedRoute?.name)
      navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    else navigation.navigate(name);
  }

  return (
    <Row accessibilityRole={TAB_BAR_ROLE} style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedRoute?.name;
        const color = isSelected ? 'textPrimary' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="footnote" color={color} maxFontSizeMultiplier={1.15} numberOfLines={1}>
              {t(`common.tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, minHeight: 50, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 4 },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 24,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.brandStroke,
  },
}));
