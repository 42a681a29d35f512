import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, space } from '../../theme';
import { MaxFontScaleContext } from './AppText';
import { FormScrollView, type FormScrollViewProps } from './FormScrollView';

interface ScreenProps {
  /** The tab bar already covers the bottom inset under a tab's root screen. */
  isTabRoot?: boolean;
  children: ReactNode;
}

interface ScreenScrollProps extends FormScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
}

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function Screen({ isTabRoot, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTabRoot ? 0 : insets.bottom }]}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling body of a screen, with the gutter and the gap between cards. */
export function ScreenScroll({ onRefresh, contentContainerStyle, ...scrollProps }: ScreenScrollProps): ReactElement {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FormScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

/** The ScreenScroll of a tab's root screen. Pressing the selected tab scrolls it to the top. */
export function TabScroll(props: Omit<ScreenScrollProps, 'ref'>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return <ScreenScroll {...props} ref={scrollViewRef} />;
}

/** The actions pinned under a ScreenScroll. */
export function ActionFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().footer}>
      <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: space.cardGap, paddingHorizontal: space.gutter, paddingTop: 4, paddingBottom: 20 },
  footer: {
    gap: 8,
    paddingVertical: 12,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.borderSubtle,
  },
}));
