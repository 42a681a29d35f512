import { differenceInDays } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { formatDateTime } from '../../domain/dates';
import { formatElapsedTime, joinDetails } from '../../domain/format';
import { buildCheckpointMarkers } from '../../domain/mapMarkers';
import { isInStartWindow } from '../../domain/raceWindow';
import { t } from '../../i18n';
import { space } from '../../theme';
import { AppText, BibTag, Column, StatusTag } from '../common';
import { CourseMap } from '../map/CourseMap';
import { ChoiceCard } from './ChoiceCard';
import { TrackArtwork } from './TrackArtwork';

interface RaceChoicesProps {
  races: RaceDetail[];
  selectedRace: RaceDetail;
  nowMs: number;
  onSelect: (raceId: string) => void;
}

/** Times are on the phone's clock, not the race's, because the runner is about to act on them. */
function describeRace(race: RaceDetail, nowMs: number): string {
  const windowEnd = new Date(race.windowEnd);
  const time = formatDateTime(windowEnd, differenceInDays(windowEnd, nowMs) === 0 ? 'time' : 'weekdayDayMonth');
  if (race.mode === 'virtual') return joinDetails(t('run.setup.race.anywhere'), t('run.setup.race.until', { time }));
  return joinDetails(
    t('run.setup.race.startBy', { time }),
    t('common.checkpointCount', { count: race.checkpoints.length }),
  );
}

function RacePreview({ race, nowMs }: { race: RaceDetail; nowMs: number }): ReactElement {
  const tagLabel = isInStartWindow(race, nowMs)
    ? t('races.tag.openNow')
    : t('run.setup.race.opensAt', { time: formatDateTime(new Date(race.windowStart), 'time') });
  return (
    <>
      {race.mode === 'live' && race.course ? (
        <CourseMap
          label={t('run.setup.race.mapLabel')}
          course={race.course.outline}
          markers={buildCheckpointMarkers(race.checkpoints)}
          style={styles.map}
        />
      ) : (
        <TrackArtwork distanceM={race.courseDistanceM ?? 0} />
      )}
      <View style={styles.tag}>
        <StatusTag tone="solid" label={tagLabel} />
      </View>
    </>
  );
}

export function RaceChoices({ races, selectedRace, nowMs, onSelect }: RaceChoicesProps): ReactElement {
  const standingTimeS = selectedRace.registration?.raceTimeS;
  return (
    <Column role="radiogroup" aria-label={t('run.setup.race.list')} gap={space.cardGap} style={styles.list}>
      {races.map((race) => (
        <ChoiceCard
          key={race.id}
          title={race.name}
          subtitle={describeRace(race, nowMs)}
          leading={race.registration && <BibTag bib={race.registration.bib} />}
          header={race === selectedRace && <RacePreview race={race} nowMs={nowMs} />}
          isSelected={race === selectedRace}
          onSelect={() => onSelect(race.id)}
        />
      ))}
      {standingTimeS != null && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('run.setup.race.standingTime', { time: formatElapsedTime(standingTimeS) })}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 140 },
  tag: { position: 'absolute', top: 12, left: 12 },
});
