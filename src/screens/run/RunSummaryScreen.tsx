import { type ReactElement, useState } from 'react';

import { isRetryableError } from '../../api/apiFailure';
import type { Units } from '../../api/generated';
import {
  QueryContent,
  Screen,
  ScreenScroll,
  SkeletonBlock,
  SkeletonHeadlineCard,
  SkeletonMetricCard,
  TopBar,
} from '../../components/common';
import { RunSummaryContent } from '../../components/running/RunSummaryContent';
import { StoredRunSummary } from '../../components/running/StoredRunSummary';
import { SummaryFooter } from '../../components/running/SummaryFooter';
import { UploadNotice } from '../../components/running/UploadNotice';
import { formatDateTime } from '../../domain/dates';
import { formatDistanceWithUnit, formatElapsedTime, formatPaceWithUnit, joinDetails } from '../../domain/format';
import { getHeadlineFigures, getLocalStart, type HeadlineFigures, listSummaryActions } from '../../domain/runSummary';
import { useUnits } from '../../hooks/useProfile';
import { useRunStore } from '../../hooks/useRunStore';
import { useStoredHistoryRun } from '../../hooks/useStoredHistoryRun';
import { useSummaryRun } from '../../hooks/useSummaryRun';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';
import { radius } from '../../theme';

// Past this offset the finish card is out of view, and the top bar shows its figures.
const FINISH_CARD_HEIGHT = 176;

const SKELETON = (
  <>
    <SkeletonHeadlineCard height={FINISH_CARD_HEIGHT} />
    <SkeletonMetricCard />
    <SkeletonBlock height={224} borderRadius={radius.panel} />
  </>
);

function formatStart(start: Date): string {
  return joinDetails(formatDateTime(start, 'weekdayDayMonthYear'), formatDateTime(start, 'time'));
}

function formatFigures({ timeS, distanceM, paceSPerKm }: HeadlineFigures, units: Units): string {
  return joinDetails(
    formatElapsedTime(timeS),
    formatDistanceWithUnit(distanceM, units),
    formatPaceWithUnit(paceSPerKm, units),
  );
}

export function RunSummaryScreen({ navigation, route }: StackScreenProps<'RunSummary'>): ReactElement {
  const { runId, isJustFinished = false } = route.params;
  const units = useUnits();
  const [isScrolled, setIsScrolled] = useState(false);
  const query = useSummaryRun(runId);
  const { data: run, unsentRun } = query;
  const historyRun = useStoredHistoryRun(runId);
  const fallbackRun = !run && (!query.error || isRetryableError(query.error)) ? historyRun : undefined;
  const queuedSubmission = useRunStore(({ queuedActions }) =>
    queuedActions.find((action) => action.runId === runId && action.type === 'submit'),
  );
  const isSubmissionWaiting = queuedSubmission?.refusal === null;
  const canSubmit = !isSubmissionWaiting && !unsentRun?.refusal;

  function formatSubtitle(): string | undefined {
    const shownRun = run ?? fallbackRun;
    if (!shownRun) return undefined;
    return isScrolled ? formatFigures(getHeadlineFigures(shownRun), units) : formatStart(getLocalStart(shownRun));
  }

  return (
    <Screen>
      <TopBar
        leading={isJustFinished && run ? 'none' : 'back'}
        title={t('summary.title')}
        subtitle={formatSubtitle()}
      />
      <ScreenScroll
        scrollEventThrottle={100}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > FINISH_CARD_HEIGHT)}
      >
        <UploadNotice
          unsentRun={unsentRun}
          queuedSubmission={queuedSubmission}
          onRunIdChange={(newRunId) => navigation.setParams({ runId: newRunId })}
        />
        {fallbackRun ? (
          <StoredRunSummary run={fallbackRun} detailQuery={query} />
        ) : (
          <QueryContent query={query} errorTitle={t('summary.loadFailed')} skeleton={SKELETON}>
            {(loadedRun) => <RunSummaryContent run={loadedRun} />}
          </QueryContent>
        )}
      </ScreenScroll>
      {run && <SummaryFooter run={run} actions={listSummaryActions(run, { isJustFinished, canSubmit })} />}
    </Screen>
  );
}
