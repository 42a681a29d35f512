import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { RaceCategory } from '../../api/generated';
import { MAX_SEARCH_LENGTH } from '../../domain/search';
import { t } from '../../i18n';
import { listCategoryOptions } from '../../i18n/rankingLabels';
import { createThemedStyles, space } from '../../theme';
import { ChoiceChips, Column, IconButton, Row, TextField } from '../common';

interface RankingFiltersProps {
  categories: RaceCategory[];
  categoryId: string | undefined;
  searchText: string;
  onCategoryChange: (categoryId: string | undefined) => void;
  onSearchTextChange: (text: string) => void;
}

export function RankingFilters(props: RankingFiltersProps): ReactElement {
  const { categories, categoryId, searchText, onCategoryChange, onSearchTextChange } = props;
  const styles = useStyles();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const options = listCategoryOptions(categories);

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    onSearchTextChange('');
  }

  return (
    <Column gap={6} style={styles.filters}>
      <Row style={styles.chipRow}>
        <Column flex={1}>
          <ChoiceChips label={t('ranking.category')} options={options} value={categoryId} onChange={onCategoryChange} />
        </Column>
        <View style={styles.divider} />
        <IconButton
          icon={isSearchOpen ? 'close' : 'search'}
          iconSize={22}
          label={t(isSearchOpen ? 'ranking.search.close' : 'ranking.search.open')}
          onPress={toggleSearch}
        />
      </Row>
      {isSearchOpen && (
        <View style={styles.search}>
          <TextField
            label={t('ranking.search.label')}
            placeholder={t('ranking.search.label')}
            isLabelHidden
            icon="search"
            value={searchText}
            onChangeText={onSearchTextChange}
            maxLength={MAX_SEARCH_LENGTH}
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filters: { paddingVertical: 4 },
  chipRow: { paddingRight: 8 },
  divider: { width: 1, height: 40, marginRight: 4, backgroundColor: colors.borderSubtle },
  search: { paddingHorizontal: space.gutter },
}));
