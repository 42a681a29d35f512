import type { ReactElement } from 'react';

import { t } from '../../src/i18n';
import { PrintButton } from '../components/print/PrintButton';
import { CheckpointCountsCard, CourseCard, RaceHero, RegistrationCard } from '../components/race';
import { DataAge, RankingPanel, SearchField, UnitsSwitch } from '../components/ranking';
import type { LayoutProps } from './layoutProps';

/** For phones and tablets: one column. */
export function NarrowLayout({
  slug,
  race,
  ranking,
  options,
  status,
  registrationPlacement,
}: LayoutProps): ReactElement {
  const { summary } = ranking;
  const { units } = options;
  return (
    <div className="narrow-layout">
      <RaceHero race={race} summary={summary} status={status} units={units} />
      <main>
        {registrationPlacement === 'first' && <RegistrationCard joinCode={race.joinCode} />}
        <div className="toolbar">
          <SearchField text={options.searchText} onChange={options.setSearchText} />
          <UnitsSwitch units={units} onChange={options.setUnits} />
        </div>
        <RankingPanel race={race} ranking={ranking} options={options} />
      </main>
      <aside className="details" aria-label={t('publicPage.details')}>
        <CourseCard race={race} units={units} />
        <div className="details-column">
          {summary && <CheckpointCountsCard summary={summary} checkpoints={race.checkpoints} units={units} />}
          {registrationPlacement === 'last' && <RegistrationCard joinCode={race.joinCode} />}
          <PrintButton slug={slug} />
        </div>
      </aside>
      <footer className="age-footer">
        <DataAge ranking={ranking} />
      </footer>
    </div>
  );
}
