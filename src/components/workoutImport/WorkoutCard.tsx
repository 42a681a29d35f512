import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatDistanceWithUnit, formatElapsedTime, formatPaceWithUnit, joinDetails } from '../../domain/format';
import { calculatePaceSPerKm } from '../../domain/units';
import type { MeasuredWorkout } from '../../domain/workout';
import type { Ineligibility } from '../../domain/workoutEligibility';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatIneligibility, formatSpokenWorkout, formatWorkoutTitle } from '../../i18n/workoutLabels';
import { createThemedStyles, radius, toneTokens, useTheme } from '../../theme';
import { AppText, Column, Icon, RadioMark, Row, Touchable } from '../common';
import { RouteThumbnail } from '../map/RouteThumbnail';

const NOTE_ICONS = { warning: 'alert-circle', success: 'checkmark-circle', neutral: 'lock-closed' } as const;

type NoteTone = keyof typeof NOTE_ICONS;

const REASON_TONES: Record<Ineligibility['reason'], NoteTone> = {
  noRoute: 'warning',
  outsideWindow: 'warning',
  tooShort: 'warning',
  alreadyImported: 'success',
  alreadySubmitted: 'success',
};

interface WorkoutCardProps {
  workout: MeasuredWorkout;
  ineligibility: Ineligibility | null;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

function WorkoutFigures({ workout }: { workout: MeasuredWorkout }): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const { distanceM, movingTimeS } = workout;
  const time = formatElapsedTime(movingTimeS);
  return (
    <>
      <RouteThumbnail segments={workout.segments} fallbackIcon="watch-outline" size={56} />
      <Column flex={1} gap={2}>
        <AppText variant="caption" color="textMuted">
          {formatWorkoutTitle(workout)}
        </AppText>
        <Row align="baseline" style={styles.figures}>
          <AppText variant="metricSm">{distanceM === null ? time : formatDistanceWithUnit(distanceM, units)}</AppText>
          {distanceM !== null && (
            <AppText variant="caption" color="textMuted">
              {joinDetails(time, formatPaceWithUnit(calculatePaceSPerKm(movingTimeS, distanceM), units))}
            </AppText>
          )}
        </Row>
      </Column>
    </>
  );
}

function WorkoutNote({ tone, text }: { tone: NoteTone; text: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneTokens[tone];
  return (
    <Row gap={6} style={[styles.note, { backgroundColor: colors[background] }]}>
      <Icon name={NOTE_ICONS[tone]} size={16} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.noteText}>
        {text}
      </AppText>
    </Row>
  );
}

/** An eligible workout is a radio button. An ineligible one shows its reason and cannot be pressed. */
export function WorkoutCard({
  workout,
  ineligibility,
  isSelected,
  isDisabled,
  onSelect,
}: WorkoutCardProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const label = formatSpokenWorkout(workout, units);

  if (ineligibility) {
    const reasonText = formatIneligibility(ineligibility, units);
    return (
      <View accessible aria-label={`${label}, ${reasonText}`} style={styles.card}>
        <Row gap={12} style={styles.body}>
          <WorkoutFigures workout={workout} />
        </Row>
        <WorkoutNote tone={REASON_TONES[ineligibility.reason]} text={reasonText} />
      </View>
    );
  }

  const consentText = workout.routeStatus === 'consentRequired' ? t('workoutImport.route.consentRequired') : null;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={consentText ? `${label}, ${consentText}` : label}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row gap={12} style={[styles.body, isSelected && styles.selectedBody]}>
        <WorkoutFigures workout={workout} />
        <RadioMark isSelected={isSelected} />
      </Row>
      {consentText ? <WorkoutNote tone="neutral" text={consentText} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  // Border and padding have a constant sum, so that selection does not move the content.
  selectedCard: { borderWidth: 2, borderColor: colors.brandStroke },
  body: { padding: 12 },
  selectedBody: { padding: 11 },
  figures: { flexWrap: 'wrap', columnGap: 8 },
  note: { paddingVertical: 7, paddingHorizontal: 12 },
  noteText: { flex: 1 },
}));
