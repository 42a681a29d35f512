import type { ReactElement } from 'react';

import type { PublicRace } from '../../../src/api/generated';
import { findEmptyPageReason } from '../../../src/domain/rankingLayout';
import { t } from '../../../src/i18n';
import { listCategoryOptions } from '../../../src/i18n/rankingLabels';
import { useMediaQuery } from '../../hooks/useMediaQuery';
import type { PublicRanking } from '../../hooks/usePublicRanking';
import type { ViewOptions } from '../../hooks/useViewOptions';
import { ConnectionLostNotice } from '../common/Notice';
import { RadioGroup } from '../common/RadioGroup';
import { LoadFailurePanel } from '../common/StatePanel';
import { COMPACT_COLUMNS, FULL_COLUMNS, START_LIST_COLUMNS } from './columns';
import { EmptyRanking } from './EmptyRanking';
import { VirtualRanking } from './VirtualRanking';

// styles/table.css has the same breakpoint.
const FULL_TABLE_QUERY = '(min-width: 50em)';

interface RankingPanelProps {
  race: PublicRace;
  ranking: PublicRanking;
  options: ViewOptions;
}

function RankingContent({ race, ranking, options }: RankingPanelProps): ReactElement {
  const resultColumns = useMediaQuery(FULL_TABLE_QUERY) ? FULL_COLUMNS : COMPACT_COLUMNS;
  const { view, summary } = ranking;
  if (!view && ranking.isConnectionLost) {
    return <LoadFailurePanel title={t('ranking.loadFailed')} onRetry={ranking.refetch} />;
  }
  const emptyReason = view && findEmptyPageReason(view, options.filter.search);
  if (emptyReason) return <EmptyRanking reason={emptyReason} options={options} />;

  return (
    <VirtualRanking
      columns={(summary ?? race).status === 'open' ? START_LIST_COLUMNS : resultColumns}
      page={view?.page}
      checkpoints={race.checkpoints}
      units={options.units}
      onOffsetChange={ranking.setOffset}
      onSelect={options.setSelectedBib}
    />
  );
}

/** The category filter over the table, or over the reason that there is no table. */
export function RankingPanel(props: RankingPanelProps): ReactElement {
  const { race, ranking, options } = props;

  return (
    <div className="ranking-panel">
      {race.categories.length > 0 && (
        <RadioGroup
          variant="chips"
          label={t('ranking.category')}
          choices={listCategoryOptions(race.categories)}
          value={options.filter.categoryId}
          onChange={options.setCategoryId}
        />
      )}
      {ranking.view && ranking.isConnectionLost && <ConnectionLostNotice />}
      <div className="ranking-content">
        <RankingContent {...props} />
      </div>
    </div>
  );
}
