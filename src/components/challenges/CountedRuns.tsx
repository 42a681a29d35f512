import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import type { ChallengeDetail, CountedRun } from '../../api/generated';
import { formatDistanceWithUnit, formatElapsedTime, formatPaceWithUnit, joinDetails } from '../../domain/format';
import { calculatePaceSPerKm } from '../../domain/units';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRunDate } from '../../i18n/progressLabels';
import { MAX_FIGURE_FONT_SCALE } from '../../theme';
import { AppText, IconDisc, InlineNotice, ListRow, SectionHeader } from '../common';
import { ExpandableListCard } from './ExpandableListCard';

const COLLAPSED_RUN_COUNT = 5;

function CountedRunRow({ run, today }: { run: CountedRun; today: string }): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const paceSPerKm = calculatePaceSPerKm(run.movingTimeS, run.distanceM);
  return (
    <ListRow
      title={formatRunDate(parseISO(run.localDate), today)}
      subtitle={joinDetails(formatElapsedTime(run.movingTimeS), formatPaceWithUnit(paceSPerKm, units))}
      leading={<IconDisc icon={run.source === 'import' ? 'watch-outline' : 'stopwatch-outline'} />}
      trailing={
        <AppText variant="metricSm" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
          {formatDistanceWithUnit(run.distanceM, units)}
        </AppText>
      }
      onPress={() => navigation.navigate('RunSummary', { runId: run.id })}
    />
  );
}

export function CountedRuns({ challenge, today }: { challenge: ChallengeDetail; today: string }): ReactElement {
  const { runs, runCount: count } = challenge;
  if (count === 0) {
    return (
      <>
        <SectionHeader title={t('challenges.runs.title')} />
        <InlineNotice
          tone="neutral"
          icon="footsteps-outline"
          title={t('challenges.runs.emptyTitle')}
          message={t('challenges.runs.emptyMessage')}
        />
      </>
    );
  }

  const caption =
    runs.length < count
      ? t('challenges.runs.latest', { listedCount: runs.length, count })
      : t('challenges.runs.count', { count });
  return (
    <>
      <SectionHeader title={t('challenges.runs.title')} caption={caption} />
      <ExpandableListCard
        items={runs}
        isAlwaysVisible={(_, index) => index < COLLAPSED_RUN_COUNT}
        renderItem={(run) => <CountedRunRow run={run} today={today} />}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('challenges.runs.overlapHint')}
      </AppText>
    </>
  );
}
