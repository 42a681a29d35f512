import type { ReactElement } from 'react';

import type { RankingSection } from '../../../src/api/generated';
import { SECTION_TONES, STATUS_TAGS } from '../../../src/components/ranking/rankingTones';
import type { RankingStatus } from '../../../src/domain/rankingStatus';
import { t } from '../../../src/i18n';
import type { Tone } from '../../../src/theme/colors';
import { getToneStyle } from './toneStyle';

export function Tag({ tone, label, hasDot }: { tone: Tone | 'solid'; label: string; hasDot?: boolean }): ReactElement {
  return (
    <span className="tag label" style={getToneStyle(tone)}>
      {hasDot && <span className="dot" />}
      {label}
    </span>
  );
}

export function RankingStatusTag({ status }: { status: RankingStatus }): ReactElement {
  return <Tag {...STATUS_TAGS[status]} label={t(`ranking.statuses.${status}`)} />;
}

export function SectionTag({ section }: { section: RankingSection }): ReactElement {
  return <Tag tone={SECTION_TONES[section]} label={t(`ranking.tags.${section}`)} />;
}

export function ManualTag(): ReactElement {
  return <Tag tone="neutral" label={t('ranking.manual')} />;
}
