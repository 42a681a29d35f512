import type { ReactElement } from 'react';

import type { PublicRace } from '../../src/api/generated';
import { isRegistrationPossible } from '../../src/domain/publicRace';
import { MAX_PAGE_ROW_COUNT } from '../../src/domain/rankingLayout';
import { getRankingStatus } from '../../src/domain/rankingStatus';
import { PrintSheet } from '../components/print/PrintSheet';
import { SplitsDialog } from '../components/splits/SplitsDialog';
import { useMediaQuery } from '../hooks/useMediaQuery';
import { type PublicRanking, usePublicRanking } from '../hooks/usePublicRanking';
import { useViewOptions } from '../hooks/useViewOptions';
import type { LayoutProps } from './layoutProps';
import { NarrowLayout } from './NarrowLayout';
import { WideLayout } from './WideLayout';

// 1100 px at the default text size. styles/layout.css has the same breakpoint.
const WIDE_LAYOUT_QUERY = '(min-width: 68.75em)';

/** Once a live race has starters, most visitors are spectators. A virtual race takes entries throughout. */
function getRegistrationPlacement(
  race: PublicRace,
  { summary, receivedAtMs }: PublicRanking,
): LayoutProps['registrationPlacement'] {
  if (!summary || !isRegistrationPossible(race, summary, receivedAtMs)) return null;
  const hasStarters = summary.sectionCounts.notStarted < summary.athleteCount;
  return race.mode === 'live' && hasStarters ? 'last' : 'first';
}

export function RacePage({ slug, race }: { slug: string; race: PublicRace }): ReactElement {
  const options = useViewOptions(race);
  const ranking = usePublicRanking(slug, options.filter);
  const Layout = useMediaQuery(WIDE_LAYOUT_QUERY) ? WideLayout : NarrowLayout;
  const { selectedBib, units } = options;
  const { summary, receivedAtMs } = ranking;
  const fitsOnePage = summary !== undefined && summary.athleteCount <= MAX_PAGE_ROW_COUNT;

  return (
    <>
      <div className="screen-only">
        <Layout
          slug={slug}
          race={race}
          ranking={ranking}
          options={options}
          status={summary && getRankingStatus(race, summary, receivedAtMs)}
          registrationPlacement={getRegistrationPlacement(race, ranking)}
        />
        {selectedBib !== undefined && (
          <SplitsDialog
            slug={slug}
            race={race}
            bib={selectedBib}
            units={units}
            onClose={() => options.setSelectedBib(undefined)}
          />
        )}
      </div>
      <PrintSheet slug={slug} race={race} units={units} isPreloaded={fitsOnePage} />
    </>
  );
}
