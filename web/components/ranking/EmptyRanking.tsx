import type { ReactElement } from 'react';

import type { EmptyPageReason } from '../../../src/domain/rankingLayout';
import { t } from '../../../src/i18n';
import type { ViewOptions } from '../../hooks/useViewOptions';
import { StatePanel } from '../common/StatePanel';

export function EmptyRanking({ reason, options }: { reason: EmptyPageReason; options: ViewOptions }): ReactElement {
  const hasNoMatches = reason === 'noMatches';
  return (
    <StatePanel
      icon={hasNoMatches ? 'search' : 'people'}
      title={t(`ranking.empty.${reason}.title`)}
      message={t(`ranking.empty.${reason}.message`)}
    >
      {hasNoMatches && (
        <button type="button" className="button" onClick={() => options.setSearchText('')}>
          {t('publicPage.search.clear')}
        </button>
      )}
      {options.filter.categoryId && (
        <button type="button" className="button" onClick={() => options.setCategoryId(undefined)}>
          {t('ranking.empty.showOverall')}
        </button>
      )}
    </StatePanel>
  );
}
