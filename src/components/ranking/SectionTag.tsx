import type { ReactElement } from 'react';

import type { RankingSection } from '../../api/generated';
import { t } from '../../i18n';
import { StatusTag } from '../common';
import { SECTION_TONES } from './rankingTones';

export function SectionTag({ section }: { section: RankingSection }): ReactElement {
  return <StatusTag tone={SECTION_TONES[section]} label={t(`ranking.tags.${section}`)} />;
}
