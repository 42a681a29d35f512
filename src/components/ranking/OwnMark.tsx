import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { MAX_FIGURE_FONT_SCALE } from '../../theme';
import { AppText } from '../common';

/** Follows the name of the signed-in athlete. */
export function OwnMark(): ReactElement {
  return (
    <AppText variant="label" color="brandText" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
      {t('ranking.you')}
    </AppText>
  );
}
