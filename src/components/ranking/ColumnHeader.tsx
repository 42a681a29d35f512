import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { createThemedStyles, MAX_FIGURE_FONT_SCALE, space } from '../../theme';
import { AppText, Row } from '../common';
import { POSITION_WIDTH } from './PositionPlate';
import { BIB_WIDTH, ROW_GAP } from './rankingMetrics';

const COLUMNS = ['position', 'bib', 'athlete', 'time'] as const;

export function ColumnHeader(): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={ROW_GAP} aria-hidden style={styles.header}>
      {COLUMNS.map((column) => (
        <AppText
          key={column}
          variant="label"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          style={styles[column]}
        >
          {t(`ranking.columns.${column}`)}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingTop: 16,
    paddingBottom: 8,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.borderSubtle,
  },
  position: { minWidth: POSITION_WIDTH },
  bib: { minWidth: BIB_WIDTH, textAlign: 'center' },
  athlete: { flex: 1, marginLeft: 4 },
  time: { textAlign: 'right' },
}));
