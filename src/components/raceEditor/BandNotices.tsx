import type { ReactElement } from 'react';

import type { CategoryBand } from '../../api/generated';
import { findGaps, findOverlaps } from '../../domain/categoryBands';
import { t } from '../../i18n';
import { formatAgeRange } from '../../i18n/raceEditorLabels';
import { InlineNotice } from '../common';

const MAX_LISTED_COUNT = 4;

function formatFindings(findings: string[], effect: string): string {
  const omittedCount = findings.length - MAX_LISTED_COUNT;
  const omission = omittedCount > 0 ? [t('raceEditor.categories.more', { count: omittedCount })] : [];
  return [...findings.slice(0, MAX_LISTED_COUNT), ...omission, effect].join('\n');
}

/** Names the overlaps and gaps between `bands`. Neither prevents publishing. */
export function BandNotices({ bands }: { bands: CategoryBand[] }): ReactElement {
  const overlaps = findOverlaps(bands).map((overlap) =>
    t('raceEditor.categories.overlap', { ...overlap, ages: formatAgeRange(overlap) }),
  );
  const gaps = findGaps(bands).map((gap) =>
    t('raceEditor.categories.gap', { sex: t(`raceEditor.categories.sexes.${gap.sex}`), ages: formatAgeRange(gap) }),
  );

  return (
    <>
      {overlaps.length > 0 && (
        <InlineNotice
          tone="warning"
          icon="copy-outline"
          title={t('raceEditor.categories.overlapTitle')}
          message={formatFindings(overlaps, t('raceEditor.categories.overlapEffect'))}
        />
      )}
      {gaps.length > 0 && (
        <InlineNotice
          tone="warning"
          icon="alert-circle"
          title={t('raceEditor.categories.gapTitle')}
          message={formatFindings(gaps, t('raceEditor.categories.gapEffect'))}
        />
      )}
    </>
  );
}
