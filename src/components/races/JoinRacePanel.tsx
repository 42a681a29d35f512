import type { ReactElement } from 'react';

import { getRaceByCode } from '../../api/generated';
import { t } from '../../i18n';
import { StatePanel } from '../common';
import { JoinCodeForm } from './JoinCodeForm';

interface JoinRacePanelProps {
  message: string;
  /** Looked up at once. */
  initialCode?: string;
  onRaceFound: (raceId: string) => void;
}

export function JoinRacePanel({ message, initialCode, onRaceFound }: JoinRacePanelProps): ReactElement {
  return (
    <StatePanel icon="flag-outline" title={t('common.joinByCode')} message={message}>
      <JoinCodeForm
        key={initialCode}
        shouldSubmitInitialCode
        label={t('races.join.codeLabel')}
        submitLabel={t('races.join.submit')}
        initialCode={initialCode}
        submitCode={(code) => getRaceByCode({ path: { code } })}
        onSuccess={({ data: race }) => onRaceFound(race.id)}
      />
    </StatePanel>
  );
}
