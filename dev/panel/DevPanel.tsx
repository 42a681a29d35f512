import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, BottomSheet, Touchable } from '../../src/components/common';
import { createThemedStyles, radius } from '../../src/theme';
import { AccountControls } from './AccountControls';
import { ConditionControls } from './ConditionControls';
import { DeviceOutput } from './DeviceOutput';
import { MailList, NewMailToast } from './DevMail';
import type { DevEnvironment } from './types';

const TAB_WIDTH = 16;
const TAB_HEIGHT = 52;

/** Collapsed, it is a tab inside the screen's left gutter, where the app has no control. */
export function DevPanel(environment: DevEnvironment): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isSignedOut = useStore(environment.services.session.store, (state) => state.status === 'signedOut');

  return (
    <View testID="dev-panel" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {isSignedOut ? <NewMailToast /> : null}
      <Touchable aria-label="Open the dev panel" hitSlop={4} onPress={() => setIsOpen(true)} style={styles.tab}>
        <AppText variant="label" align="center" allowFontScaling={false} style={styles.tabLabel}>
          Dev
        </AppText>
      </Touchable>
      {isOpen ? (
        <BottomSheet title="Dev panel" subtitle="Not part of the released app" onClose={() => setIsOpen(false)}>
          <AccountControls {...environment} onDone={() => setIsOpen(false)} />
          <ConditionControls {...environment} />
          <DeviceOutput {...environment} />
          <MailList />
        </BottomSheet>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { pointerEvents: 'box-none' },
  tab: {
    position: 'absolute',
    top: '26%',
    width: TAB_WIDTH,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.tag,
    borderBottomRightRadius: radius.tag,
    backgroundColor: colors.borderSubtle,
  },
  tabLabel: { width: TAB_HEIGHT, transform: [{ rotate: '-90deg' }] },
}));
