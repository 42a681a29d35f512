import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourseArtwork } from '../../components/auth/CourseArtwork';
import { RecordingNotice } from '../../components/auth/RecordingNotice';
import { SignInForm } from '../../components/auth/SignInForm';
import { AppText, Screen, ScreenScroll, Wordmark } from '../../components/common';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { t } from '../../i18n';
import { space } from '../../theme';

export function SignInScreen(): ReactElement {
  const { width, height, onLayout } = useLayoutSize();

  return (
    <Screen>
      <CourseArtwork width={width} height={height} />
      <ScreenScroll bounces={false} contentContainerStyle={styles.content}>
        <View onLayout={onLayout} style={styles.artworkArea}>
          <Wordmark />
        </View>
        <AppText role="heading" variant="displayLg">
          {t('auth.signIn.headline')}
          {'\n'}
          <AppText variant="displayLg" color="brandText">
            {t('auth.signIn.headlineAccent')}
          </AppText>
        </AppText>
        <RecordingNotice />
        <SignInForm />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingBottom: 4 },
  // Takes the height that the form and the keyboard leave free.
  artworkArea: { flexGrow: 1, marginHorizontal: -space.gutter, paddingHorizontal: space.gutter, paddingVertical: 12 },
});
