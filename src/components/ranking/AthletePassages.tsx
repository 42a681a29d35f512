import type { ReactElement } from 'react';

import type { AthleteSplits, RaceDetail } from '../../api/generated';
import { calculateLegPaces, selectPassages } from '../../domain/athleteSplits';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatDistanceMark } from '../../i18n/labels';
import { formatGapCaption } from '../../i18n/rankingLabels';
import { InlineNotice, SectionHeader, StatePanel } from '../common';
import { PassageTable } from '../running/PassageTable';
import { SplitList } from '../running/SplitList';

type NoticeName = 'manual' | 'underReview' | 'notStarted' | 'didNotStart' | 'dq';

function getNoticeText(name: NoticeName): { title: string; message: string } {
  return { title: t(`ranking.splits.${name}.title`), message: t(`ranking.splits.${name}.message`) };
}

/** The passages and splits of one athlete, or the reason that there are none. */
export function AthletePassages({ race, splits }: { race: RaceDetail; splits: AthleteSplits }): ReactElement {
  const units = useUnits();
  const { row } = splits;
  if (row.section === 'dq') return <StatePanel icon="ban-outline" tone="danger" {...getNoticeText('dq')} />;
  if (splits.passageTimesS.length === 0) {
    const text = getNoticeText(race.status === 'closed' ? 'didNotStart' : 'notStarted');
    return <StatePanel icon="stopwatch-outline" {...text} />;
  }

  const passages = selectPassages(splits, race.checkpoints);
  const splitItems = calculateLegPaces(passages).map(({ endDistanceM, paceSPerKm }) => ({
    label: formatDistanceMark(endDistanceM, units),
    paceSPerKm,
  }));
  return (
    <>
      {row.isManual && <InlineNotice tone="neutral" icon="create-outline" {...getNoticeText('manual')} />}
      {row.section === 'underReview' && (
        <InlineNotice tone="warning" icon="hourglass-outline" {...getNoticeText('underReview')} />
      )}
      <SectionHeader title={t('common.passages.title')} caption={formatGapCaption(row)} />
      <PassageTable {...passages} />
      {splitItems.length > 1 && <SplitList splits={splitItems} />}
    </>
  );
}
