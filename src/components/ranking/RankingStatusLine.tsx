import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceDetail, RankingSummary } from '../../api/generated';
import { joinDetails } from '../../domain/format';
import { getRankingStatus, type RankingStatus } from '../../domain/rankingStatus';
import { useSystemTimeMs } from '../../hooks/useSystemTimeMs';
import { t } from '../../i18n';
import { formatDataAge } from '../../i18n/rankingLabels';
import { MAX_COMPACT_FONT_SCALE, space } from '../../theme';
import { AppText, MaxFontScaleContext, Row, StatusTag, TextLink } from '../common';
import { STATUS_TAGS } from './rankingTones';

interface StatusLineProps {
  status: RankingStatus;
  text: string;
  children: ReactNode;
}

function StatusLine({ status, text, children }: StatusLineProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      <Row gap={8} style={styles.line}>
        <StatusTag {...STATUS_TAGS[status]} label={t(`ranking.statuses.${status}`)} />
        <AppText variant="captionStrong" style={styles.text}>
          {text}
        </AppText>
        {children}
      </Row>
    </MaxFontScaleContext>
  );
}

function DataAge({ receivedAtMs }: { receivedAtMs: number }): ReactElement {
  const nowMs = useSystemTimeMs();
  return (
    <AppText variant="caption" color="textMuted" style={styles.age}>
      {formatDataAge(nowMs - receivedAtMs)}
    </AppText>
  );
}

function formatCounts({ status, athleteCount, sectionCounts }: RankingSummary): string {
  if (status === 'closed') return t('ranking.counts.finishers', { count: sectionCounts.finished });
  if (status !== 'running') return t('ranking.counts.athletes', { count: athleteCount });
  return joinDetails(
    t('ranking.counts.running', { count: sectionCounts.onCourse }),
    t('ranking.counts.finished', { count: sectionCounts.finished }),
  );
}

interface LiveStatusLineProps {
  race: RaceDetail;
  summary: RankingSummary;
  receivedAtMs: number;
}

export function LiveStatusLine({ race, summary, receivedAtMs }: LiveStatusLineProps): ReactElement {
  return (
    <StatusLine status={getRankingStatus(race, summary, receivedAtMs)} text={formatCounts(summary)}>
      <DataAge receivedAtMs={receivedAtMs} />
    </StatusLine>
  );
}

export function ResultsStatusLine({ raceId, summary }: { raceId: string; summary: RankingSummary }): ReactElement {
  const navigation = useNavigation();
  const { onCourse, finished } = summary.sectionCounts;
  return (
    <StatusLine
      status={summary.status === 'closed' ? 'final' : 'provisional'}
      text={onCourse > 0 ? t('ranking.counts.running', { count: onCourse }) : ''}
    >
      {finished > 0 && (
        <TextLink
          icon="trophy-outline"
          label={t('ranking.awards')}
          onPress={() => navigation.navigate('Awards', { raceId })}
        />
      )}
    </StatusLine>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.gutter, paddingVertical: 4 },
  text: { flex: 1 },
  age: { fontVariant: ['tabular-nums'] },
});
