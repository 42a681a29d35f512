import { useQuery } from '@tanstack/react-query';
import { type MouseEvent, type ReactElement, useEffect, useId, useRef } from 'react';

import type { PublicRace, Units } from '../../../src/api/generated';
import { getPublicAthleteSplitsOptions } from '../../../src/api/generated/@tanstack/react-query.gen';
import { isNotFoundError } from '../../../src/api/notFoundError';
import { RANKING_POLL_INTERVAL_MS, useSplitsPush } from '../../../src/api/rankingPush';
import { buildAthleteSocketUrl } from '../../../src/api/rankingSocket';
import { t } from '../../../src/i18n';
import { Icon } from '../common/Icon';
import { ConnectionLostNotice } from '../common/Notice';
import { LoadFailurePanel, StatePanel } from '../common/StatePanel';
import { AthleteResult } from './AthleteResult';

interface SplitsContentProps {
  slug: string;
  race: PublicRace;
  bib: number;
  units: Units;
}

function SplitsContent({ slug, race, bib, units }: SplitsContentProps): ReactElement {
  const options = getPublicAthleteSplitsOptions({ path: { slug, bib } });
  const { data, error, refetch } = useQuery({ ...options, refetchInterval: RANKING_POLL_INTERVAL_MS });
  useSplitsPush(options.queryKey, buildAthleteSocketUrl(location.origin, slug, bib));

  if (isNotFoundError(error)) {
    return (
      <StatePanel icon="people" title={t('ranking.empty.noMatches.title')} message={t('errors.athlete_not_found')} />
    );
  }
  if (data) {
    return (
      <>
        {error && <ConnectionLostNotice />}
        <AthleteResult race={race} splits={data} units={units} />
      </>
    );
  }
  if (error) return <LoadFailurePanel title={t('ranking.splits.loadFailed')} onRetry={refetch} />;
  return <div role="progressbar" aria-label={t('common.loading')} className="skeleton splits-skeleton" />;
}

export function SplitsDialog({ onClose, ...content }: SplitsContentProps & { onClose: () => void }): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();
  useEffect(() => dialogRef.current?.showModal(), []);

  /** The children cover the dialog, so only a click on the backdrop has the dialog as its target. */
  function closeOnBackdropClick(event: MouseEvent<HTMLDialogElement>): void {
    if (event.target === event.currentTarget) event.currentTarget.close();
  }

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} onClose={onClose} onClick={closeOnBackdropClick}>
      <div className="dialog-header spread">
        <h2 id={titleId}>{t('ranking.titles.splits')}</h2>
        <button
          type="button"
          className="button round"
          aria-label={t('common.close')}
          onClick={() => dialogRef.current?.close()}
        >
          <Icon name="close" />
        </button>
      </div>
      <div className="dialog-body">
        <SplitsContent {...content} />
      </div>
    </dialog>
  );
}
