import type { ReactElement } from 'react';

import type { AthleteSplits, RaceDetail } from '../../api/generated';
import { calculateLegPaces, findSplitsNotice, selectPassages } from '../../domain/athleteSplits';
import { t } from '../../i18n';
import { formatGapCaption, getSplitsNoticeText } from '../../i18n/rankingLabels';
import { InlineNotice, SectionHeader, StatePanel } from '../common';
import { PassageTable } from '../running/PassageTable';
import { SplitList } from '../running/SplitList';

/** The passages and splits of one athlete, or the reason that there are none. */
export function AthletePassages({ race, splits }: { race: RaceDetail; splits: AthleteSplits }): ReactElement {
  const notice = findSplitsNotice(splits, race.status);
  if (notice === 'dq') return <StatePanel icon="ban-outline" tone="danger" {...getSplitsNoticeText(notice)} />;
  if (notice === 'notStarted' || notice === 'didNotStart') {
    return <StatePanel icon="stopwatch-outline" {...getSplitsNoticeText(notice)} />;
  }

  const passages = selectPassages(splits, race.checkpoints);
  const legs = calculateLegPaces(passages);
  return (
    <>
      {notice === 'manual' && <InlineNotice tone="neutral" icon="create-outline" {...getSplitsNoticeText(notice)} />}
      {notice === 'underReview' && (
        <InlineNotice tone="warning" icon="hourglass-outline" {...getSplitsNoticeText(notice)} />
      )}
      <SectionHeader title={t('common.passages.title')} caption={formatGapCaption(splits.row)} />
      <PassageTable {...passages} />
      {legs.length > 1 && <SplitList legs={legs} />}
    </>
  );
}
