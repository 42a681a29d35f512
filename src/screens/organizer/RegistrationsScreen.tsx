import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconButton,
  MaxFontScaleContext,
  QueryContent,
  Screen,
  ScreenScroll,
  StaleDataNotice,
  TextField,
  TopBar,
} from '../../components/common';
import { RosterContent } from '../../components/roster/RosterContent';
import { RosterSkeleton } from '../../components/roster/RosterSkeleton';
import { joinDetails } from '../../domain/format';
import { type RaceWithRoster, useRoster } from '../../hooks/useRoster';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';
import { MAX_COMPACT_FONT_SCALE, space } from '../../theme';

function formatSubtitle({ race, entries }: RaceWithRoster): string {
  const counts = { registrationCount: entries.length, athleteLimit: race.effectiveAthleteLimit };
  return joinDetails(race.name, t('organizer.roster.count', counts));
}

export function RegistrationsScreen({ route }: StackScreenProps<'Registrations'>): ReactElement {
  const query = useRoster(route.params.raceId);
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  if (!query.data) {
    return (
      <Screen>
        <TopBar title={t('organizer.roster.title')} />
        <ScreenScroll>
          <QueryContent query={query} skeleton={<RosterSkeleton />} errorTitle={t('organizer.roster.loadFailed')}>
            {() => null}
          </QueryContent>
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar
        title={t('organizer.roster.title')}
        subtitle={formatSubtitle(query.data)}
        trailing={
          <IconButton
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'organizer.roster.closeSearch' : 'organizer.roster.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        }
      />
      {query.error && (
        <View style={styles.headerItem}>
          <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
            <StaleDataNotice error={query.error} />
          </MaxFontScaleContext>
        </View>
      )}
      {isSearching && (
        <View style={styles.headerItem}>
          <TextField
            autoFocus
            isLabelHidden
            icon="search"
            label={t('organizer.roster.search')}
            placeholder={t('organizer.roster.search')}
            autoCorrect={false}
            returnKeyType="search"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <RosterContent
        {...query.data}
        searchText={searchText}
        onClearSearch={() => setSearchText(null)}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerItem: { paddingHorizontal: space.gutter, paddingBottom: 8 },
});
