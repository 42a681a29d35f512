import type { ReactElement } from 'react';

import type { RankingSection } from '../../api/generated';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { StatusTag } from '../common';

const SECTION_TONES: Record<RankingSection, Tone> = {
  finished: 'success',
  onCourse: 'brand',
  underReview: 'warning',
  dnf: 'neutral',
  dq: 'danger',
  notStarted: 'neutral',
};

export function SectionTag({ section }: { section: RankingSection }): ReactElement {
  return <StatusTag tone={SECTION_TONES[section]} label={t(`ranking.tags.${section}`)} />;
}
