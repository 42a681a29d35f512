import type { ReactElement } from 'react';

import type { Awards, AwardWinner } from '../../../src/api/generated';
import { formatElapsedTime } from '../../../src/domain/format';
import { t } from '../../../src/i18n';
import { ManualTag } from '../common/Tag';
import { BibTag, PositionPlate } from '../ranking/badges';

function AwardGroup({ title, winners }: { title: string; winners: AwardWinner[] }): ReactElement {
  return (
    <section className="card award" aria-label={title}>
      <h3 className="label">{title}</h3>
      <ol>
        {winners.map(({ position, bib, name, raceTimeS, isManual }) => (
          <li key={bib}>
            <PositionPlate position={position} canWinMedal />
            <BibTag bib={bib} />
            <span className="athlete-name">{name}</span>
            {isManual && <ManualTag />}
            <span className="numeral">{formatElapsedTime(raceTimeS)}</span>
          </li>
        ))}
      </ol>
    </section>
  );
}

export function AwardList({ awards }: { awards: Awards }): ReactElement | null {
  if (awards.overall.length === 0) return null;
  return (
    <section>
      <h2 className="display">{t('organizer.awards.title')}</h2>
      {awards.hasOnePrizePerAthlete && <p className="caption">{t('organizer.awards.onePrizeMessage')}</p>}
      <div className="awards">
        {awards.overall.map(({ sex, winners }) => (
          <AwardGroup key={sex} title={t(`organizer.awards.overall.${sex}`)} winners={winners} />
        ))}
        {awards.categories.map(({ categoryId, name, winners }) => (
          <AwardGroup key={categoryId} title={name} winners={winners} />
        ))}
      </div>
    </section>
  );
}
