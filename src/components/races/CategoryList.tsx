import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { t } from '../../i18n';
import { createThemedStyles, radius } from '../../theme';
import { AppText, Column, Row } from '../common';

export function CategoryList({ race }: { race: RaceDetail }): ReactElement | null {
  const styles = useStyles();
  if (race.categories.length === 0) return null;
  return (
    <Column gap={8}>
      <AppText role="heading" variant="label" color="textMuted">
        {t('races.detail.categories')}
      </AppText>
      <Row gap={6} style={styles.tags}>
        {race.categories.map(({ id, name }) => {
          const isOwn = id === race.registration?.categoryId;
          return (
            <View
              key={id}
              accessible
              aria-label={isOwn ? t('races.detail.ownCategory', { name }) : name}
              style={[styles.tag, isOwn && styles.ownTag]}
            >
              <AppText variant="label" color={isOwn ? 'brandText' : 'textMuted'} align="center" numberOfLines={1}>
                {name}
              </AppText>
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tags: { flexWrap: 'wrap' },
  tag: {
    // Four tags fill a row.
    minWidth: '23.5%',
    maxWidth: '100%',
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceInset,
  },
  ownTag: { backgroundColor: colors.brandTint },
}));
