import { type ReactElement, useMemo } from 'react';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';

import type { RosterEntry } from '../../api/generated';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { RaceWithRoster } from '../../hooks/useRoster';
import { t } from '../../i18n';
import { createThemedStyles, radius, space } from '../../theme';
import { SectionHeader, TextLink } from '../common';
import { ReviewCard } from './ReviewCard';
import { RosterRow } from './RosterRow';

// In viewport heights; the default of 21 mounts about 250 rows.
const RENDER_WINDOW_SIZE = 11;

interface RosterListProps extends RaceWithRoster {
  emptyState: ReactElement;
  onRefresh: () => Promise<unknown>;
  onOpenMenu: (bib: number) => void;
  onDisqualify: (bib: number) => void;
  onAddGuest: () => void;
}

/** The review queue, then every other entry by bib, in one virtualized list. */
export function RosterList(props: RosterListProps): ReactElement {
  const { race, entries } = props;
  const styles = useStyles();
  const refreshControl = useRefreshControl(props.onRefresh);
  const orderedEntries = useMemo(
    () => [...entries.filter((entry) => entry.isUnderReview), ...entries.filter((entry) => !entry.isUnderReview)],
    [entries],
  );
  const firstRowIndex = orderedEntries.findIndex((entry) => !entry.isUnderReview);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<RosterEntry>): ReactElement {
    const rowProps = { entry, checkpoints: race.checkpoints, onOpenMenu: props.onOpenMenu };
    if (entry.isUnderReview && entry.review) {
      return <ReviewCard {...rowProps} raceId={race.id} review={entry.review} onDisqualify={props.onDisqualify} />;
    }
    const isFirst = index === firstRowIndex;
    const isLast = index === orderedEntries.length - 1;
    return (
      <>
        {isFirst && (
          <SectionHeader
            title={t('organizer.roster.athletes')}
            action={<TextLink icon="add" label={t('organizer.guest.add')} onPress={props.onAddGuest} />}
          />
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          <RosterRow {...rowProps} />
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={orderedEntries}
      keyExtractor={(entry) => String(entry.bib)}
      renderItem={renderEntry}
      ListEmptyComponent={props.emptyState}
      windowSize={RENDER_WINDOW_SIZE}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, paddingHorizontal: space.gutter, paddingTop: 4, paddingBottom: 20 },
  row: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.borderSubtle, backgroundColor: colors.surfaceRaised },
  firstRow: {
    marginTop: space.sectionGap,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
