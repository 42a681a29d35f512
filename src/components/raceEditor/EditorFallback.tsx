import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/generated';
import { t } from '../../i18n';
import { radius } from '../../theme';
import { Column, QueryContent, Screen, ScreenScroll, SkeletonBlock, StatePanel, TopBar } from '../common';

const FIELD_HEIGHTS = [52, 52, 52, 140];

const SKELETON = (
  <Column gap={16}>
    <SkeletonBlock height={30} borderRadius={radius.tag} />
    <SkeletonBlock height={30} width="70%" borderRadius={radius.tag} />
    {FIELD_HEIGHTS.map((height, index) => (
      <Column key={index} gap={8}>
        <SkeletonBlock height={16} width={88} borderRadius={radius.tag} />
        <SkeletonBlock height={height} borderRadius={radius.control} />
      </Column>
    ))}
  </Column>
);

/** Replaces the editor while the race loads, when loading fails, and when the viewer is not its organizer. */
export function EditorFallback({ raceQuery }: { raceQuery: UseQueryResult<RaceDetail, unknown> }): ReactElement {
  return (
    <Screen>
      <TopBar leading="close" title={t('raceEditor.editTitle')} />
      <ScreenScroll>
        <QueryContent query={raceQuery} skeleton={SKELETON} errorTitle={t('races.detail.loadFailed')}>
          {() => (
            <StatePanel
              icon="lock-closed-outline"
              title={t('raceEditor.notOrganizer')}
              message={t('errors.not_organizer')}
            />
          )}
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}
