import type { ReactElement } from 'react';

import { joinDetails } from '../../src/domain/format';
import { t } from '../../src/i18n';
import { formatRaceDates } from '../../src/i18n/raceLabels';
import { RankingStatusTag } from '../components/common/Tag';
import { TopBar } from '../components/common/TopBar';
import { PrintButton } from '../components/print/PrintButton';
import { CheckpointCountsCard, CourseCard, RaceCounts, RaceTitle, RegistrationCard } from '../components/race';
import { DataAge, RankingPanel, SearchField, UnitsSwitch } from '../components/ranking';
import { formatStartTimes } from '../raceLabels';
import type { LayoutProps } from './layoutProps';

/** For laptops and projectors: the table beside a sidebar. */
export function WideLayout({ slug, race, ranking, options, status, registrationPlacement }: LayoutProps): ReactElement {
  const { summary } = ranking;
  return (
    <div className="wide-layout">
      <TopBar>
        <DataAge ranking={ranking} />
        <UnitsSwitch units={options.units} onChange={options.setUnits} />
        <PrintButton slug={slug} />
      </TopBar>
      <div className="columns">
        <main>
          <div className="race-heading">
            <p className="race-schedule">
              {status && <RankingStatusTag status={status} />}
              {joinDetails(formatRaceDates(race), formatStartTimes(race))}
            </p>
            <RaceTitle name={race.name} />
            <SearchField text={options.searchText} onChange={options.setSearchText} />
          </div>
          <RankingPanel race={race} ranking={ranking} options={options} />
        </main>
        <aside className="sidebar" aria-label={t('publicPage.details')}>
          <div className="card">
            <RaceCounts summary={summary} />
          </div>
          {registrationPlacement === 'first' && <RegistrationCard joinCode={race.joinCode} />}
          <CourseCard race={race} units={options.units} />
          {summary && <CheckpointCountsCard summary={summary} checkpoints={race.checkpoints} units={options.units} />}
          {registrationPlacement === 'last' && <RegistrationCard joinCode={race.joinCode} />}
        </aside>
      </div>
    </div>
  );
}
