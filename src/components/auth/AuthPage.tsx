import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { t } from '../../i18n';
import { MIN_TARGET_SIZE, space } from '../../theme';
import { AppText, Column, IconButton, Row, Screen, ScreenScroll, Wordmark } from '../common';

interface AuthPageProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The frame of the forms that Sign in leads to. */
export function AuthPage({ title, message, children }: AuthPageProps): ReactElement {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  return (
    <Screen>
      <Row style={styles.bar}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <Column flex={1} align="center" style={styles.wordmark}>
          <Wordmark logoSize={26} />
        </Column>
      </Row>
      <ScreenScroll contentContainerStyle={styles.content}>
        <Column gap={8}>
          <AppText role="heading" variant={isShortScreen ? 'displayMd' : 'displayLg'}>
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
        </Column>
        {children}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, paddingHorizontal: 8 },
  // Balances the back button, so that the wordmark is centered on the screen.
  wordmark: { marginRight: MIN_TARGET_SIZE },
  content: { gap: space.sectionGap, paddingTop: 16 },
});
