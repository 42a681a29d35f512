import type { ReactNode } from 'react';

import type { RaceCheckpoint, RankingRow, Units } from '../../../src/api/generated';
import { EMPTY_CELL_TEXT, formatElapsedTime, formatPaceWithUnit, joinDetails } from '../../../src/domain/format';
import { getLivePositionChange, hasRankedTime } from '../../../src/domain/rankingRow';
import { t } from '../../../src/i18n';
import { formatGap, formatLastCheckpoint } from '../../../src/i18n/rankingLabels';
import { SectionTag } from '../common/Tag';
import { BibTag, PositionChange, PositionPlate } from './badges';
import { CheckpointBar } from './CheckpointBar';

export interface CellData {
  row: RankingRow;
  checkpoints: RaceCheckpoint[];
  units: Units;
}

export interface Column {
  /** Selects the column's width and alignment in styles/table.css. */
  name: 'position' | 'bib' | 'athlete' | 'category' | 'checkpoint' | 'time' | 'gap' | 'pace';
  title: string;
  renderCell: (data: CellData) => ReactNode;
}

/** The button makes the row reachable by keyboard. Its click event bubbles to the row's handler. */
function renderName(row: RankingRow): ReactNode {
  return (
    <div className="cell-line">
      <button type="button" aria-haspopup="dialog" className="athlete-name truncated">
        {row.name}
      </button>
      <PositionChange change={getLivePositionChange(row)} />
    </div>
  );
}

/** The mark of a manual time replaces `caption`. */
function renderTime(row: RankingRow, caption: string | null = null): ReactNode {
  if (!hasRankedTime(row)) return <SectionTag section={row.section} />;
  return (
    <>
      <div className="numeral">{formatElapsedTime(row.timeS)}</div>
      <div className="time-caption">{row.isManual ? t('ranking.manual') : caption}</div>
    </>
  );
}

function formatPace({ row, units }: CellData): string | null {
  return row.position === null || row.paceSPerKm === null ? null : formatPaceWithUnit(row.paceSPerKm, units);
}

const POSITION_COLUMN: Column = {
  name: 'position',
  title: t('ranking.columns.position'),
  renderCell: ({ row }) => <PositionPlate position={row.position} canWinMedal={hasRankedTime(row)} />,
};

const BIB_COLUMN: Column = {
  name: 'bib',
  title: t('ranking.columns.bib'),
  renderCell: ({ row }) => <BibTag bib={row.bib} />,
};

const ATHLETE_COLUMN: Column = {
  name: 'athlete',
  title: t('ranking.columns.athlete'),
  renderCell: ({ row }) => renderName(row),
};

const CATEGORY_COLUMN: Column = {
  name: 'category',
  title: t('ranking.category'),
  renderCell: ({ row }) => <div className="caption truncated">{row.categoryName ?? EMPTY_CELL_TEXT}</div>,
};

export const START_LIST_COLUMNS = [BIB_COLUMN, ATHLETE_COLUMN, CATEGORY_COLUMN];

export const FULL_COLUMNS: Column[] = [
  POSITION_COLUMN,
  ...START_LIST_COLUMNS,
  {
    name: 'checkpoint',
    title: t('publicPage.columns.checkpoint'),
    renderCell: ({ row, checkpoints, units }) => (
      <div className="cell-line">
        <CheckpointBar row={row} checkpointCount={checkpoints.length} />
        {formatLastCheckpoint(row, checkpoints, units)}
      </div>
    ),
  },
  { name: 'time', title: t('ranking.columns.time'), renderCell: ({ row }) => renderTime(row) },
  {
    name: 'gap',
    title: t('publicPage.columns.gap'),
    renderCell: ({ row }) => (row.gapS ? formatGap(row.gapS) : EMPTY_CELL_TEXT),
  },
  { name: 'pace', title: t('publicPage.columns.pace'), renderCell: (data) => formatPace(data) ?? EMPTY_CELL_TEXT },
];

/** For phones: the athlete and time cells have a second line. */
export const COMPACT_COLUMNS: Column[] = [
  POSITION_COLUMN,
  BIB_COLUMN,
  {
    ...ATHLETE_COLUMN,
    renderCell: ({ row, checkpoints, units }) => (
      <>
        {renderName(row)}
        <div className="cell-line">
          <CheckpointBar row={row} checkpointCount={checkpoints.length} />
          <span className="caption truncated">
            {joinDetails(formatLastCheckpoint(row, checkpoints, units), row.categoryName)}
          </span>
        </div>
      </>
    ),
  },
  { name: 'time', title: t('ranking.columns.time'), renderCell: (data) => renderTime(data.row, formatPace(data)) },
];
