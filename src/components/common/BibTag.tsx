import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { lightColors } from '../../theme';
import { AppText } from './AppText';

const PIN_POSITIONS = [
  { top: 2, left: 2 },
  { top: 2, right: 2 },
  { bottom: 2, left: 2 },
  { bottom: 2, right: 2 },
];
const MAX_FONT_SIZE = 19;
const DIGIT_COUNT_AT_MAX_SIZE = 3.4;

export function BibTag({ bib }: { bib: number }): ReactElement {
  const fontSize = MAX_FONT_SIZE * Math.min(1, DIGIT_COUNT_AT_MAX_SIZE / String(bib).length);
  return (
    <View style={styles.tag}>
      {PIN_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.pin, position]} />
      ))}
      <AppText
        aria-label={t('common.bib', { bib })}
        variant="metricSm"
        color="onBrand"
        allowFontScaling={false}
        style={{ fontSize }}
      >
        {bib}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    width: 40,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderWidth: 1,
    borderColor: lightColors.borderControl,
    backgroundColor: lightColors.bibPaper,
  },
  pin: { position: 'absolute', width: 3, height: 3, borderRadius: 2, backgroundColor: lightColors.brandStroke },
});
