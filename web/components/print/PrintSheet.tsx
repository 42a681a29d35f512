import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';

import type { PublicRace, Units } from '../../../src/api/generated';
import { RANKING_POLL_INTERVAL_MS } from '../../../src/api/rankingPush';
import { formatDateTime } from '../../../src/domain/dates';
import { joinDetails } from '../../../src/domain/format';
import { t } from '../../../src/i18n';
import { formatRaceDates } from '../../../src/i18n/raceLabels';
import { formatCourseDistance } from '../../raceLabels';
import { RankingStatusTag } from '../common/Tag';
import { Wordmark } from '../common/Wordmark';
import { FULL_COLUMNS, START_LIST_COLUMNS } from '../ranking/columns';
import { AthleteCells, RankingTable } from '../ranking/RankingTable';
import { AwardList } from './AwardList';
import { buildPrintQuery, type PrintData } from './printQuery';

// Paper does not update, so a running race prints as provisional.
const PRINT_STATUSES = { draft: 'startList', open: 'startList', running: 'provisional', closed: 'final' } as const;

interface PrintSheetProps {
  slug: string;
  race: PublicRace;
  units: Units;
  /** Keeps the data loaded for the browser's own print command, which cannot wait for a request. */
  isPreloaded: boolean;
}

function WholeRanking({ data, race, units }: { data: PrintData; race: PublicRace; units: Units }): ReactElement {
  const { summary, rows } = data;
  const isStartList = summary.status === 'open';
  const columns = isStartList ? START_LIST_COLUMNS : FULL_COLUMNS;
  const missingCount = summary.athleteCount - rows.length;
  return (
    <section>
      <h2 className="display">{t(isStartList ? 'publicPage.counts.athletes' : 'publicPage.ranking')}</h2>
      {missingCount > 0 && <p>{t('publicPage.print.missing', { count: missingCount })}</p>}
      <RankingTable columns={columns} rowCount={rows.length}>
        <tbody>
          {rows.map((row) => (
            <tr key={row.bib}>
              <AthleteCells columns={columns} row={row} checkpoints={race.checkpoints} units={units} />
            </tr>
          ))}
        </tbody>
      </RankingTable>
    </section>
  );
}

/** Replaces the page on paper. It is memoized, because it can hold 10,000 rows while every push renders its parent. */
export const PrintSheet = memo(function PrintSheet({ slug, race, units, isPreloaded }: PrintSheetProps): ReactElement {
  const { data, dataUpdatedAt } = useQuery({
    ...buildPrintQuery(slug),
    enabled: isPreloaded,
    refetchInterval: RANKING_POLL_INTERVAL_MS,
  });
  const loadedAt = new Date(dataUpdatedAt);
  const loadedAtText = t('publicPage.print.loadedAt', {
    date: formatDateTime(loadedAt, 'dayMonthYear'),
    time: formatDateTime(loadedAt, 'time'),
  });

  return (
    <article className="print-sheet">
      <header>
        <div className="spread">
          <Wordmark />
          {data && <RankingStatusTag status={PRINT_STATUSES[data.summary.status]} />}
        </div>
        <h1 className="display">{race.name}</h1>
        <p className="caption">
          {joinDetails(formatRaceDates(race), formatCourseDistance(race, units), data && loadedAtText)}
        </p>
      </header>
      {data ? (
        <>
          <AwardList awards={data.awards} />
          <WholeRanking data={data} race={race} units={units} />
        </>
      ) : (
        <p>{t('publicPage.print.notLoaded')}</p>
      )}
    </article>
  );
});
