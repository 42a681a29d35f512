import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RosterEntry } from '../../api/generated';
import { closeRaceMutation } from '../../api/generated/@tanstack/react-query.gen';
import { filterRoster } from '../../domain/roster';
import { useBanner } from '../../hooks/useBanner';
import { type RaceWithRoster, useRoster } from '../../hooks/useRoster';
import { t } from '../../i18n';
import { AppText, BibTag, Column, ConfirmationSheet, InlineNotice, Row } from '../common';

const MAX_NAMED_ATHLETE_COUNT = 10;

const NOTICE_STYLES = {
  onCourse: { tone: 'danger', icon: 'walk-outline' },
  review: { tone: 'warning', icon: 'alert-circle' },
  untimed: { tone: 'warning', icon: 'stopwatch-outline' },
} as const;

interface PendingResultsNoticeProps {
  kind: keyof typeof NOTICE_STYLES;
  entries: RosterEntry[];
}

function PendingResultsNotice({ kind, entries }: PendingResultsNoticeProps): ReactElement | null {
  if (entries.length === 0) return null;
  const omittedCount = entries.length - MAX_NAMED_ATHLETE_COUNT;
  return (
    <InlineNotice
      {...NOTICE_STYLES[kind]}
      title={t(`organizer.closing.${kind}Title`, { count: entries.length })}
      message={t(`organizer.closing.${kind}Message`)}
    >
      <Column gap={6}>
        {entries.slice(0, MAX_NAMED_ATHLETE_COUNT).map(({ bib, name }) => (
          <Row key={bib} accessible gap={10}>
            <BibTag bib={bib} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </AppText>
          </Row>
        ))}
        {omittedCount > 0 && (
          <AppText variant="caption">{t('organizer.closing.more', { total: omittedCount })}</AppText>
        )}
      </Column>
    </InlineNotice>
  );
}

export function CloseRaceSheet({ race, entries, onClose }: RaceWithRoster & { onClose: () => void }): ReactElement {
  const showBanner = useBanner();
  // Mounting refetches the roster, so that an athlete who started since the last poll is named too.
  const { isFetchedAfterMount } = useRoster(race.id);
  const closing = useMutation({
    ...closeRaceMutation(),
    onSuccess: () => {
      onClose();
      showBanner({
        tone: 'success',
        title: t('organizer.closing.closedTitle'),
        message: t('organizer.closing.closedMessage'),
      });
    },
  });
  const untimedGuests = filterRoster(entries, 'registered').filter(({ isGuest }) => isGuest);

  return (
    <ConfirmationSheet
      icon="flag-outline"
      tone="brand"
      title={t('organizer.closing.title')}
      message={t('organizer.closing.message')}
      confirmLabel={t('organizer.closing.action')}
      cancelLabel={t('organizer.closing.cancel')}
      isBusy={closing.isPending || !isFetchedAfterMount}
      error={closing.error}
      onConfirm={() => closing.mutate({ path: { race_id: race.id } })}
      onClose={onClose}
    >
      {race.status === 'open' && (
        <InlineNotice
          tone="danger"
          icon="calendar-outline"
          title={t('organizer.closing.notStartedTitle')}
          message={t('organizer.closing.notStartedMessage')}
        />
      )}
      <PendingResultsNotice kind="onCourse" entries={filterRoster(entries, 'started')} />
      <PendingResultsNotice kind="review" entries={filterRoster(entries, 'review')} />
      <PendingResultsNotice kind="untimed" entries={untimedGuests} />
    </ConfirmationSheet>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
