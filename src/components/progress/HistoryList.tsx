import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { RunHistory } from '../../hooks/useRunHistory';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { space } from '../../theme';
import { ActionButton, Column, ErrorNotice } from '../common';
import { HistoryRow } from './HistoryRow';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;
// In screen heights. The default of 21 would keep about 250 SVG thumbnails mounted.
const RENDER_WINDOW_SIZE = 7;

interface HistoryListProps {
  history: RunHistory;
  header: ReactElement;
  onRefresh: () => Promise<unknown>;
}

export function HistoryList({ history, header, onRefresh }: HistoryListProps): ReactElement {
  const { data: entries = [], hasNextPage, isFetching, nextPageError, fetchNextPage } = history;
  const refreshControl = useRefreshControl(onRefresh);
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  const today = useToday();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);

  return (
    <FlatList
      ref={listRef}
      testID="history-list"
      data={entries}
      keyExtractor={({ run }) => run.id}
      renderItem={({ item, index }) => (
        <HistoryRow
          {...item}
          today={today}
          isTrackExpired={item.run.trackExpiresAt !== null && Date.parse(item.run.trackExpiresAt) <= nowMs}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        hasNextPage ? (
          <Column gap={8} style={styles.footer}>
            <ErrorNotice title={t('progress.history.pageFailed')} error={nextPageError} />
            <ActionButton
              variant="text"
              label={t('progress.history.showMore')}
              isBusy={isFetching}
              onPress={fetchNextPage}
            />
          </Column>
        ) : null
      }
      // The error notice changes the list's length, which fires onEndReached again and would retry without end.
      onEndReached={nextPageError ? undefined : fetchNextPage}
      windowSize={RENDER_WINDOW_SIZE}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: 4, paddingBottom: 20 },
  header: { marginBottom: space.cardGap },
  footer: { marginTop: space.cardGap },
});
