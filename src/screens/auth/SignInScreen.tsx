import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CourseArtwork } from '../../components/auth/CourseArtwork';
import { SignInForm } from '../../components/auth/SignInForm';
import { AppText, InlineNotice, Screen, ScreenScroll, Wordmark } from '../../components/common';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { space } from '../../theme';

export function SignInScreen(): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const isRecording = useRunStore((state) => state.isRecording);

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
        {isRecording && (
          <InlineNotice
            tone="success"
            icon="radio-button-on"
            title={t('auth.signIn.recordingTitle')}
            message={t('auth.signIn.recordingMessage')}
          />
        )}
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
