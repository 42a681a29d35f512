import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ActionButton,
  IconButton,
  QueryContent,
  Screen,
  SkeletonSection,
  TabScroll,
  TabTitleBar,
  TextField,
} from '../../components/common';
import { JoinRacePanel } from '../../components/races/JoinRacePanel';
import { RaceSearchResults } from '../../components/races/RaceSearchResults';
import { RaceSections } from '../../components/races/RaceSections';
import { MAX_SEARCH_LENGTH } from '../../domain/search';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useRaceLists } from '../../hooks/useRaceLists';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/stack';
import { space } from '../../theme';

const CLOCK_INTERVAL_MS = 15_000;

const SKELETON = (
  <>
    <SkeletonSection rowCount={3} />
    <SkeletonSection rowCount={2} />
  </>
);

export function RacesScreen({ navigation }: TabScreenProps<'Races'>): ReactElement {
  const listsQuery = useRaceLists();
  const nowMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();

  return (
    <Screen isTabRoot>
      <TabTitleBar
        title={t('common.tabs.Races')}
        trailing={
          <ActionButton
            isCompact
            variant="secondary"
            icon="add"
            label={t('common.create')}
            onPress={() => navigation.navigate('RaceEditor')}
          />
        }
      />
      <View style={styles.search}>
        <TextField
          isLabelHidden
          icon="search-outline"
          label={t('races.list.searchLabel')}
          placeholder={t('races.list.searchLabel')}
          value={inputText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setInputText}
          trailing={
            inputText !== '' && (
              <IconButton
                icon="close-circle"
                iconSize={20}
                color="textMuted"
                label={t('races.list.clearSearch')}
                onPress={() => setInputText('')}
              />
            )
          }
        />
      </View>
      {searchText ? (
        <TabScroll key="search" keyboardDismissMode="on-drag">
          <RaceSearchResults text={searchText} nowMs={nowMs} />
        </TabScroll>
      ) : (
        <TabScroll key="lists" onRefresh={listsQuery.refetch}>
          <QueryContent query={listsQuery} errorTitle={t('races.list.loadFailed')} skeleton={SKELETON}>
            {(lists) =>
              listsQuery.isEmpty ? (
                <JoinRacePanel
                  message={t('races.join.noRacesMessage')}
                  onRaceFound={(raceId) => navigation.navigate('RaceDetail', { raceId })}
                />
              ) : (
                <RaceSections lists={lists} pastPagination={listsQuery.pastPagination} nowMs={nowMs} />
              )
            }
          </QueryContent>
        </TabScroll>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: 2, paddingBottom: 8 },
});
