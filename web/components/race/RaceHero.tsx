import type { ReactElement } from 'react';

import type { PublicRace, RankingSummary, Units } from '../../../src/api/generated';
import { joinDetails } from '../../../src/domain/format';
import type { RankingStatus } from '../../../src/domain/rankingStatus';
import { t } from '../../../src/i18n';
import { formatRaceDates } from '../../../src/i18n/raceLabels';
import { formatCourseDistance, formatStartTimes } from '../../raceLabels';
import { RankingStatusTag } from '../common/Tag';
import { Wordmark } from '../common/Wordmark';
import { CourseThumbnail } from './CourseOutline';
import { RaceCounts } from './RaceCounts';
import { RaceTitle } from './RaceTitle';

interface RaceHeroProps {
  race: PublicRace;
  summary: RankingSummary | undefined;
  status: RankingStatus | undefined;
  units: Units;
}

/** The header of the narrow layout, dark in both themes. Its outline links to the course card below the table. */
export function RaceHero({ race, summary, status, units }: RaceHeroProps): ReactElement {
  return (
    <header className="hero dark-theme">
      <div className="spread">
        <Wordmark />
        {status && <RankingStatusTag status={status} />}
      </div>
      <div className="hero-race">
        <div>
          <RaceTitle name={race.name} />
          <p className="caption">{joinDetails(formatRaceDates(race), formatCourseDistance(race, units))}</p>
          {status === 'startList' && <p className="caption">{formatStartTimes(race)}</p>}
        </div>
        {race.outline.length > 0 && (
          <a href="#course" aria-label={t('publicPage.course.title')}>
            <CourseThumbnail outline={race.outline} />
          </a>
        )}
      </div>
      <RaceCounts summary={summary} />
    </header>
  );
}
