import type { ReactElement } from 'react';

import type { ApiFailure } from '../../api/apiFailure';
import { formatElapsedTime } from '../../domain/format';
import { t } from '../../i18n';
import { ConfirmationSheet, ListCard, MetricRow } from '../common';

interface ReplaceFinishSheetProps {
  /** The details of the server's finish_exists refusal. */
  details: ApiFailure['details'];
  onConfirm: () => void;
  onClose: () => void;
}

export function ReplaceFinishSheet({ details, onConfirm, onClose }: ReplaceFinishSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      icon="swap-horizontal"
      tone="warning"
      title={t('summary.replace.title')}
      message={t('summary.replace.message')}
      confirmLabel={t('summary.replace.confirm')}
      cancelLabel={t('summary.replace.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ListCard>
        <MetricRow
          metrics={[
            { label: t('summary.replace.currentTime'), value: formatElapsedTime(Number(details.raceTimeS)) },
            { label: t('summary.replace.newTime'), value: formatElapsedTime(Number(details.newRaceTimeS)) },
          ]}
        />
      </ListCard>
    </ConfirmationSheet>
  );
}
