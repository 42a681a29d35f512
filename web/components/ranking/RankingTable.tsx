import { memo, type ReactElement, type ReactNode } from 'react';

import { t } from '../../../src/i18n';
import type { CellData, Column } from './columns';

/** aria-rowindex starts at 1, which is the header row. */
export const FIRST_BODY_ROW_INDEX = 2;

interface RankingTableProps {
  columns: Column[];
  /** All body rows, including those that are not rendered. */
  rowCount: number;
  children: ReactNode;
}

export function RankingTable({ columns, rowCount, children }: RankingTableProps): ReactElement {
  return (
    <table className="ranking" aria-label={t('publicPage.ranking')} aria-rowcount={rowCount + 1}>
      <thead>
        <tr aria-rowindex={1}>
          {columns.map(({ name, title }) => (
            <th key={name} scope="col" className={`label ${name}-cell`}>
              {title}
            </th>
          ))}
        </tr>
      </thead>
      {children}
    </table>
  );
}

/** Memoized, so that scrolling and pushes render only the rows that are new or changed. */
export const AthleteCells = memo(function AthleteCells({
  columns,
  ...data
}: CellData & { columns: Column[] }): ReactNode {
  return columns.map(({ name, renderCell }) =>
    name === 'athlete' ? (
      <th key={name} scope="row" className="athlete-cell">
        {renderCell(data)}
      </th>
    ) : (
      <td key={name} className={`${name}-cell`}>
        {renderCell(data)}
      </td>
    ),
  );
});

export function SkeletonCells({ columns }: { columns: Column[] }): ReactNode {
  return columns.map(({ name }) => (
    <td key={name} className={`${name}-cell`}>
      <div className="skeleton" />
    </td>
  ));
}
