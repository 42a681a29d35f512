import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { t } from '../../i18n';
import { lightColors, radius, ThemeContext, themes, useTheme } from '../../theme';
import { AppText, Column, Row } from '../common';

// The bib has three columns, which larger text would not fit.
const MAX_BIB_FONT_SCALE = 1.2;
const FIELD_LINE_COUNT = 2;
// Above these limits, the fields move under the numeral.
const MAX_BIB_BETWEEN_FIELDS = 99;
const MAX_SIDE_FIELD_WORD_LENGTH = 7;

interface RaceBibProps {
  raceName: string;
  bib: number;
  athleteName: string;
  categoryName: string;
}

function fitsBesideNumeral(text: string): boolean {
  const words = text.split(' ');
  return words.length <= FIELD_LINE_COUNT && words.every((word) => word.length <= MAX_SIDE_FIELD_WORD_LENGTH);
}

function PinnedStrip({ style, children }: { style: StyleProp<ViewStyle>; children: ReactNode }): ReactElement {
  return (
    <Row gap={12} style={[styles.strip, style]}>
      <View style={styles.hole} />
      <Column flex={1}>{children}</Column>
      <View style={styles.hole} />
    </Row>
  );
}

function BibField({ label, value, align }: { label: string; value: string; align: 'left' | 'right' }): ReactElement {
  return (
    <Column gap={2}>
      <AppText variant="label" color="textMuted" align={align} numberOfLines={1} allowFontScaling={false}>
        {label}
      </AppText>
      <AppText
        variant="metricSm"
        align={align}
        numberOfLines={FIELD_LINE_COUNT}
        maxFontSizeMultiplier={MAX_BIB_FONT_SCALE}
      >
        {value}
      </AppText>
    </Column>
  );
}

function BibBody({ bib, athleteName, categoryName }: Omit<RaceBibProps, 'raceName'>): ReactElement {
  const athlete = <BibField label={t('races.bib.athlete')} value={athleteName} align="left" />;
  const category = <BibField label={t('races.bib.category')} value={categoryName} align="right" />;
  const numeral = (
    <View style={styles.numeral}>
      <AppText variant="numeralXl" align="center" allowFontScaling={false}>
        {bib}
      </AppText>
    </View>
  );

  if (bib <= MAX_BIB_BETWEEN_FIELDS && fitsBesideNumeral(athleteName) && fitsBesideNumeral(categoryName)) {
    return (
      <Row gap={6} style={styles.body}>
        <Column flex={1}>{athlete}</Column>
        {numeral}
        <Column flex={1}>{category}</Column>
      </Row>
    );
  }
  return (
    <Column style={[styles.body, styles.stackedBody]}>
      {numeral}
      <Row gap={12} align="flex-start">
        <Column flex={2}>{athlete}</Column>
        <Column flex={1}>{category}</Column>
      </Row>
    </Column>
  );
}

/** The athlete's race number. It keeps the light colors in both themes. */
export function RaceBib({ raceName, bib, athleteName, categoryName }: RaceBibProps): ReactElement {
  const outlineColor = useTheme().colors.borderSubtle;
  return (
    <ThemeContext value={themes.light}>
      <View
        accessible
        role="img"
        aria-label={[t('common.bib', { bib }), athleteName, categoryName].join(', ')}
        style={[styles.bib, { outlineColor }]}
      >
        <PinnedStrip style={styles.header}>
          <AppText
            variant="displaySm"
            color="onBrand"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BIB_FONT_SCALE}
          >
            {raceName}
          </AppText>
        </PinnedStrip>
        <BibBody bib={bib} athleteName={athleteName} categoryName={categoryName} />
        {/* iOS draws a dashed border only when all four sides have one. */}
        <Svg width="100%" height={1}>
          <Line x2="100%" y1={0.5} y2={0.5} stroke={lightColors.borderControl} strokeDasharray="4 4" />
        </Svg>
        <PinnedStrip style={styles.footer}>
          <AppText variant="label" color="textMuted" align="center" maxFontSizeMultiplier={MAX_BIB_FONT_SCALE}>
            {t('races.bib.footer')}
          </AppText>
        </PinnedStrip>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bib: {
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: lightColors.bibPaper,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  strip: { paddingHorizontal: 14 },
  header: { minHeight: 38, backgroundColor: lightColors.brand },
  body: { paddingHorizontal: 18 },
  stackedBody: { paddingTop: 4, paddingBottom: 12 },
  // The font leaves more space above its digits than below them.
  numeral: { marginTop: -8, marginBottom: 2 },
  footer: { minHeight: 34 },
  hole: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: lightColors.onBrand },
});
