import { type ReactElement, useEffect, useRef } from 'react';

import type { RankingPage } from '../../../src/api/generated';
import { calculatePageOffset } from '../../../src/domain/rankingLayout';
import { useDebouncedValue } from '../../../src/hooks/useDebouncedValue';
import { PAGE_DEBOUNCE_MS } from '../../../src/hooks/useRankingPaging';
import { useVirtualRows } from '../../hooks/useVirtualRows';
import type { CellData, Column } from './columns';
import { AthleteCells, FIRST_BODY_ROW_INDEX, RankingTable, SkeletonCells } from './RankingTable';

const SKELETON_ROW_COUNT = 10;

interface VirtualRankingProps extends Omit<CellData, 'row'> {
  columns: Column[];
  /** Undefined while the first page loads. */
  page: RankingPage | undefined;
  onOffsetChange: (offset: number) => void;
  onSelect: (bib: number) => void;
}

function SpacerRow({ heightPx }: { heightPx: number }): ReactElement | null {
  if (heightPx === 0) return null;
  return (
    <tr aria-hidden>
      <td style={{ height: heightPx }} />
    </tr>
  );
}

/** Has the height of the whole ranking, renders the rows near the viewport, and asks for the page that holds them. */
export function VirtualRanking({
  columns,
  page,
  checkpoints,
  units,
  onOffsetChange,
  onSelect,
}: VirtualRankingProps): ReactElement {
  const bodyRef = useRef<HTMLTableSectionElement>(null);
  const rowCount = page?.totalCount ?? SKELETON_ROW_COUNT;
  const { rowIndexes, firstVisibleIndex, rowHeightPx, paddingTopPx, paddingBottomPx } = useVirtualRows(
    bodyRef,
    rowCount,
  );

  const offset = useDebouncedValue(calculatePageOffset(firstVisibleIndex, rowCount), PAGE_DEBOUNCE_MS);
  useEffect(() => onOffsetChange(offset), [offset, onOffsetChange]);

  function renderRow(index: number): ReactElement {
    const row = page?.rows[index - page.offset];
    const attributes = { 'aria-rowindex': FIRST_BODY_ROW_INDEX + index, style: { height: rowHeightPx } };
    if (!row) {
      return (
        <tr key={`skeleton-${index}`} {...attributes} aria-busy>
          <SkeletonCells columns={columns} />
        </tr>
      );
    }
    return (
      <tr key={row.bib} {...attributes} className="athlete-row" onClick={() => onSelect(row.bib)}>
        <AthleteCells columns={columns} row={row} checkpoints={checkpoints} units={units} />
      </tr>
    );
  }

  return (
    <RankingTable columns={columns} rowCount={rowCount}>
      <tbody ref={bodyRef}>
        <SpacerRow heightPx={paddingTopPx} />
        {rowIndexes.map(renderRow)}
        <SpacerRow heightPx={paddingBottomPx} />
      </tbody>
    </RankingTable>
  );
}
