import type { ReactElement } from 'react';

import type { RankingSummary } from '../../../src/api/generated';
import { EMPTY_CELL_TEXT } from '../../../src/domain/format';
import { i18n, t } from '../../../src/i18n';
import { MetricList } from '../common/MetricList';

function formatCount(count: number | undefined): string {
  return count?.toLocaleString(i18n.language) ?? EMPTY_CELL_TEXT;
}

export function RaceCounts({ summary }: { summary: RankingSummary | undefined }): ReactElement {
  const runningCount = summary?.sectionCounts.onCourse;
  const metrics = [
    { label: t('publicPage.counts.athletes'), value: formatCount(summary?.athleteCount) },
    { label: t('publicPage.counts.running'), value: formatCount(runningCount), isHighlighted: Boolean(runningCount) },
    { label: t('publicPage.counts.finished'), value: formatCount(summary?.sectionCounts.finished) },
  ];
  return <MetricList metrics={metrics} />;
}
