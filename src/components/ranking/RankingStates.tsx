import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { parseApiFailure } from '../../api/apiFailure';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';
import { ActionButton, type IconName, ScreenScroll, StatePanel } from '../common';
import { UnsentRunsNotice } from '../running/UnsentRunsNotice';

const EMPTY_ICONS = {
  noAthletes: 'people-outline',
  noCategoryAthletes: 'people-outline',
  noMatches: 'search',
  noFinishers: 'flag-outline',
} satisfies Record<string, IconName>;

export type EmptyReason = keyof typeof EMPTY_ICONS;

interface EmptyRankingProps {
  raceId: string;
  reason: EmptyReason;
  /** Undefined while no category is selected. */
  onShowOverall: (() => void) | undefined;
  onRefresh: () => Promise<unknown>;
}

interface RankingErrorProps {
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function EmptyRanking({ raceId, reason, onShowOverall, onRefresh }: EmptyRankingProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenScroll onRefresh={onRefresh}>
      <StatePanel
        icon={EMPTY_ICONS[reason]}
        title={t(`ranking.empty.${reason}.title`)}
        message={t(`ranking.empty.${reason}.message`)}
      >
        {reason === 'noAthletes' && (
          <ActionButton label={t('races.share.title')} onPress={() => navigation.navigate('ShareRace', { raceId })} />
        )}
        {reason === 'noFinishers' && (
          <ActionButton
            label={t('ranking.titles.live')}
            onPress={() => navigation.navigate('LiveRanking', { raceId })}
          />
        )}
        {onShowOverall && (
          <ActionButton variant="secondary" label={t('ranking.empty.showOverall')} onPress={onShowOverall} />
        )}
      </StatePanel>
    </ScreenScroll>
  );
}

export function RankingError({ error, isFetching, refetch }: RankingErrorProps): ReactElement {
  const message = parseApiFailure(error).code === 'network' ? t('ranking.retrying') : getErrorText(error);
  return (
    <ScreenScroll>
      <UnsentRunsNotice />
      <StatePanel icon="cloud-offline-outline" tone="danger" title={t('ranking.loadFailed')} message={message}>
        <ActionButton icon="refresh" label={t('common.tryAgain')} isBusy={isFetching} onPress={refetch} />
      </StatePanel>
    </ScreenScroll>
  );
}
