import type { ReactElement } from 'react';

import {
  calculateSplitPaces,
  findBestSplitPace,
  getRaceOutcome,
  type SummaryRace,
  type SummaryRun,
} from '../../domain/runSummary';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatCheckpointName } from '../../i18n/labels';
import { AppText, SectionHeader } from '../common';
import { FinishCard } from './FinishCard';
import { PassageTable } from './PassageTable';
import { ResultNotice } from './ResultNotice';
import { RunRouteCard } from './RunRouteCard';
import { SplitList } from './SplitList';
import { SummaryMetrics } from './SummaryMetrics';

function PassageSection({ race }: { race: SummaryRace }): ReactElement {
  const units = useUnits();
  const { checkpoints, passageTimesS } = race;
  const missedNames = passageTimesS.flatMap((timeS, order) =>
    timeS === null ? [formatCheckpointName(checkpoints, order, units)] : [],
  );
  const passedCount = passageTimesS.length - missedNames.length;
  return (
    <>
      <SectionHeader
        title={t('common.passages.title')}
        caption={t('summary.passages.count', { count: passedCount, total: checkpoints.length })}
      />
      <PassageTable checkpoints={checkpoints} passageTimesS={passageTimesS} />
      {missedNames.length > 0 && race.isCounted && getRaceOutcome(race) === 'finished' && (
        <AppText variant="caption" color="textMuted">
          {t('summary.passages.missed', { count: missedNames.length, checkpoints: missedNames.join(', ') })}
        </AppText>
      )}
    </>
  );
}

export function RunSummaryContent({ run }: { run: SummaryRun }): ReactElement {
  const units = useUnits();

  return (
    <>
      <FinishCard run={run} />
      {run.race && <ResultNotice race={run.race} />}
      <SummaryMetrics run={run} bestPaceSPerKm={findBestSplitPace(run, units)} />
      <RunRouteCard run={run} />
      <SplitList legs={calculateSplitPaces(run, units)} />
      {run.race && getRaceOutcome(run.race) !== 'pending' && <PassageSection race={run.race} />}
    </>
  );
}
