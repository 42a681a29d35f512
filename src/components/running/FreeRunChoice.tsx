import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { usePreferenceStore } from '../../stores/preferenceStore';
import { radius, space } from '../../theme';
import { AppText, IconDisc, ListCard, SwitchRow } from '../common';
import { TrackArtwork } from './TrackArtwork';

export function FreeRunChoice(): ReactElement {
  const isSpeechEnabled = usePreferenceStore((preferences) => preferences.isSpeechEnabled);
  return (
    <>
      <ListCard style={styles.card}>
        <TrackArtwork distanceM={0} />
        <View style={styles.text}>
          <AppText role="heading" variant="displayMd">
            {t('run.setup.free.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('run.setup.free.message')}
          </AppText>
        </View>
      </ListCard>
      <ListCard>
        <SwitchRow
          title={t('run.setup.free.speech')}
          leading={<IconDisc icon="volume-medium-outline" />}
          value={isSpeechEnabled}
          onChange={(isEnabled) => usePreferenceStore.setState({ isSpeechEnabled: isEnabled })}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.panel },
  text: { gap: 2, paddingVertical: 12, paddingHorizontal: space.cardPadding },
});
