import type { ReactElement } from 'react';

import { WeeklyChart } from '../../components/charts/WeeklyChart';
import { WeeklyChartSkeleton } from '../../components/charts/WeeklyChartSkeleton';
import {
  ActionButton,
  AppText,
  Column,
  QueryContent,
  Screen,
  ScreenScroll,
  SectionHeader,
  SkeletonGroup,
  SkeletonSection,
  StaleDataNotice,
  StatePanel,
  TabTitleBar,
  TextLink,
} from '../../components/common';
import { HistoryList } from '../../components/progress/HistoryList';
import { useProgress } from '../../hooks/useProgress';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRunHistory } from '../../hooks/useRunHistory';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/stack';
import { space } from '../../theme';

const SKELETON = (
  <>
    <WeeklyChartSkeleton />
    <SkeletonSection rowCount={3} />
  </>
);

export function ProgressScreen({ navigation }: TabScreenProps<'Progress'>): ReactElement {
  const progress = useProgress();
  const history = useRunHistory();
  useRefetchOnFocus(progress.refetch);
  useRefetchOnFocus(history.refetch);

  function refetchAll(): Promise<unknown> {
    return Promise.all([progress.refetch(), history.refetch()]);
  }

  function openImportScreen(): void {
    navigation.navigate('ImportWorkout');
  }

  if (!history.data?.length) {
    return (
      <Screen isTabRoot>
        <TabTitleBar title={t('common.tabs.Progress')} />
        <ScreenScroll onRefresh={refetchAll}>
          <QueryContent
            query={{ ...history, refetch: refetchAll }}
            errorTitle={t('progress.loadFailed')}
            skeleton={SKELETON}
          >
            {() => (
              <StatePanel
                icon="stopwatch-outline"
                title={t('progress.empty.title')}
                message={t('progress.empty.message')}
              >
                <ActionButton label={t('progress.empty.startRun')} onPress={() => navigation.navigate('Run')} />
                <ActionButton variant="text" label={t('progress.empty.importWorkout')} onPress={openImportScreen} />
              </StatePanel>
            )}
          </QueryContent>
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <Screen isTabRoot>
      <TabTitleBar
        title={t('common.tabs.Progress')}
        trailing={
          <AppText variant="caption" color="textMuted">
            {t('progress.period')}
          </AppText>
        }
      />
      <HistoryList
        history={history}
        onRefresh={refetchAll}
        header={
          <Column gap={space.cardGap}>
            <StaleDataNotice error={progress.error ?? history.error} />
            {progress.isPending && (
              <SkeletonGroup>
                <WeeklyChartSkeleton />
              </SkeletonGroup>
            )}
            {progress.data && <WeeklyChart weeks={progress.data} />}
            <SectionHeader
              title={t('progress.history.title')}
              action={
                <TextLink icon="watch-outline" label={t('progress.history.importWorkout')} onPress={openImportScreen} />
              }
            />
          </Column>
        }
      />
    </Screen>
  );
}
