import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { CategoryPreview } from '../../api/generated';
import { t } from '../../i18n';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius, space, useTheme } from '../../theme';
import { AppText, Column, Row } from '../common';

export function CategoryPreviewCard({ query }: { query: UseQueryResult<CategoryPreview> }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const preview = query.data;
  const fallbackCaption = t(query.isError ? 'races.register.categoryUnavailable' : 'races.register.categoryPrompt');

  return (
    <Row accessible aria-live="polite" gap={12} style={styles.card}>
      <Column flex={1} gap={2}>
        <AppText variant="bodyStrong">{t('races.register.category')}</AppText>
        <AppText variant="caption" color="textMuted">
          {preview ? t('races.register.age', { age: preview.age }) : fallbackCaption}
        </AppText>
      </Column>
      {query.isLoading && <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.brandText} />}
      {preview && (
        <AppText
          variant={preview.category ? 'displayMd' : 'displaySm'}
          color="brandText"
          align="right"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.category}
        >
          {preview.category?.name ?? t('races.register.overallOnly')}
        </AppText>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingVertical: 12,
    paddingHorizontal: space.cardPadding,
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
  category: { maxWidth: '50%' },
}));
