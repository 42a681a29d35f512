import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { searchRacesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { SEARCH_DEBOUNCE_MS } from '../../domain/search';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { t } from '../../i18n';
import { ActionButton, QueryContent, SkeletonSection, StatePanel } from '../common';
import { RaceSection } from './RaceSections';

/** `text` must not be empty. */
export function RaceSearchResults({ text, nowMs }: { text: string; nowMs: number }): ReactElement {
  const navigation = useNavigation();
  const debouncedText = useDebouncedValue(text, SEARCH_DEBOUNCE_MS);
  const query = useQuery({
    ...searchRacesOptions({ query: { text: debouncedText } }),
    placeholderData: keepPreviousData,
  });

  const isCurrent = text === debouncedText && !query.isPlaceholderData;
  // Earlier matches stay while the user types, but "No race found" must refer to the current text.
  const data = isCurrent || query.data?.length ? query.data : undefined;

  return (
    <QueryContent
      query={{ ...query, data }}
      errorTitle={t('races.list.searchFailed')}
      skeleton={<SkeletonSection rowCount={3} />}
    >
      {(races) =>
        races.length > 0 ? (
          <RaceSection hasCount title={t('races.list.matches')} races={races} nowMs={nowMs} />
        ) : (
          <StatePanel
            icon="search-outline"
            title={t('races.list.noMatchTitle')}
            message={t('races.list.noMatchMessage')}
          >
            <ActionButton label={t('common.joinByCode')} onPress={() => navigation.navigate('JoinRace')} />
          </StatePanel>
        )
      }
    </QueryContent>
  );
}
