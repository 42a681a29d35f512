import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { formatShortDistance } from '../../domain/format';
import type { Coordinate } from '../../domain/geo';
import { getRacePhase } from '../../domain/raceWindow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRaceSchedule } from '../../i18n/raceLabels';
import { space, useTheme } from '../../theme';
import { AppText, Column, Row, Touchable } from '../common';
import { CheckpointIcon } from '../map/CheckpointIcon';
import { GridMap } from '../map/GridMap';
import type { RaceItemProps } from './RaceRow';
import { PhaseTag } from './RaceTags';

const ARTWORK_PADDING = 22;
const FADE_WIDTH = 16;

/** Uses the grid and no tiles, because the faded edge would cover the map provider's attribution. */
function CourseArtwork({ outline }: { outline: Coordinate[] }): ReactElement {
  const { colors } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  const [start] = outline;
  return (
    <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
      {width > 0 && (
        <GridMap
          viewport={{ width, height, padding: ARTWORK_PADDING }}
          bounds={outline}
          solidLines={[outline]}
          dottedLines={[]}
          overlays={start ? [{ key: 'start', coordinate: start, icon: <CheckpointIcon kind="start" /> }] : []}
          isInteractive={false}
        />
      )}
      <Svg width={FADE_WIDTH} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="featureCardFade">
            <Stop offset={0} stopColor={colors.surfaceRaised} />
            <Stop offset={1} stopColor={colors.surfaceRaised} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={FADE_WIDTH} height={height} fill="url(#featureCardFade)" />
      </Svg>
    </View>
  );
}

/** The user's next race, as the first child of a ListCard. */
export function RaceFeatureCard({ race, nowMs }: RaceItemProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const units = useUnits();
  return (
    <Touchable
      onPress={() => navigation.navigate('RaceDetail', { raceId: race.id })}
      style={hasLargeText ? styles.stackedCard : styles.card}
    >
      <Column flex={hasLargeText ? undefined : 1} gap={8} justify="space-between" style={styles.text}>
        <Row gap={8} style={styles.tags}>
          <PhaseTag phase={getRacePhase(race, nowMs)} mode={race.mode} />
          {race.registration && (
            <AppText variant="captionStrong">{t('common.bib', { bib: race.registration.bib })}</AppText>
          )}
        </Row>
        <AppText variant="displayMd" numberOfLines={3} style={styles.name}>
          {race.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatRaceSchedule(race, nowMs)}
        </AppText>
      </Column>
      <Column
        align="center"
        justify="center"
        style={[hasLargeText ? styles.stackedArtwork : styles.artwork, { backgroundColor: colors.mapLand }]}
      >
        <CourseArtwork outline={race.thumbnail} />
        {race.thumbnail.length === 0 && race.courseDistanceM !== null && (
          <AppText variant="displayLg" color="brandText" fitLength={7}>
            {formatShortDistance(race.courseDistanceM, units)}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 148, flexDirection: 'row' },
  text: { paddingVertical: 14, paddingLeft: space.cardPadding, paddingRight: 8 },
  tags: { flexWrap: 'wrap' },
  name: { lineHeight: 29 },
  artwork: { width: '50%' },
  stackedCard: { flexDirection: 'column-reverse' },
  stackedArtwork: { height: 148 },
});
