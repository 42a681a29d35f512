import type { ReactElement } from 'react';

import type { PublicRace, Units } from '../../../src/api/generated';
import { t } from '../../../src/i18n';
import { formatCourseDetails } from '../../raceLabels';
import { Icon } from '../common/Icon';
import { CourseMap } from './CourseOutline';

export function CourseCard({ race, units }: { race: PublicRace; units: Units }): ReactElement {
  const details = formatCourseDetails(race, units);
  const isVirtual = race.mode === 'virtual';
  return (
    <section id="course" className="card">
      <div className="card-header">
        <h2>{t(isVirtual ? 'publicPage.course.virtualTitle' : 'publicPage.course.title')}</h2>
        <p className="caption">{details}</p>
      </div>
      {isVirtual && (
        <p className="virtual-note">
          <Icon name="location" />
          {t('ranking.footer.virtual')}
        </p>
      )}
      {race.outline.length > 0 && <CourseMap race={race} label={t('publicPage.course.map', { details })} />}
    </section>
  );
}
