import type { ReactElement } from 'react';

import type { AthleteSplits, PublicRace, Units } from '../../../src/api/generated';
import { findSplitsNotice, selectPassages } from '../../../src/domain/athleteSplits';
import { t } from '../../../src/i18n';
import {
  formatAthleteDetails,
  formatGapCaption,
  formatResultMetrics,
  getSplitsNoticeText,
} from '../../../src/i18n/rankingLabels';
import { MetricList } from '../common/MetricList';
import { Notice } from '../common/Notice';
import { SectionTag } from '../common/Tag';
import { BibTag } from '../ranking/badges';
import { PassageTable } from './PassageTable';

const NOTICE_TONES = {
  dq: 'danger',
  underReview: 'warning',
  manual: 'neutral',
  notStarted: 'neutral',
  didNotStart: 'neutral',
} as const;

interface AthleteResultProps {
  race: PublicRace;
  splits: AthleteSplits;
  units: Units;
}

export function AthleteResult({ race, splits, units }: AthleteResultProps): ReactElement {
  const { row } = splits;
  const notice = findSplitsNotice(splits, race.status);
  return (
    <>
      <div className="card">
        <div className="athlete-heading">
          <BibTag bib={row.bib} />
          <div>
            <h3>{row.name}</h3>
            <p className="caption">{formatAthleteDetails(splits)}</p>
          </div>
          <SectionTag section={row.section} />
        </div>
        <MetricList metrics={formatResultMetrics(splits, race.checkpoints, units)} />
      </div>
      {notice && <Notice tone={NOTICE_TONES[notice]} {...getSplitsNoticeText(notice)} />}
      {splits.passageTimesS.length > 0 && (
        <>
          <div className="spread">
            <h3>{t('common.passages.title')}</h3>
            <p className="caption">{formatGapCaption(row)}</p>
          </div>
          <PassageTable passages={selectPassages(splits, race.checkpoints)} units={units} />
        </>
      )}
    </>
  );
}
