import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { t } from '../../i18n';
import { space } from '../../theme';
import { AppText } from '../common';

interface RankingFooterProps {
  race: RaceDetail;
  categoryId: string | undefined;
  finisherCount: number;
}

export function RankingFooter({ race, categoryId, finisherCount }: RankingFooterProps): ReactElement {
  const category = race.categories.find(({ id }) => id === categoryId)?.name;
  const finishers = t('ranking.counts.finishers', { count: finisherCount });
  return (
    <AppText variant="caption" color="textMuted" align="center" style={styles.footer}>
      {category ? t('ranking.footer.category', { finishers, category }) : t('ranking.footer.overall', { finishers })}
      {race.mode === 'virtual' && `\n${t('ranking.footer.virtual')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { padding: space.gutter },
});
