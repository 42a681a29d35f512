import { useWindowVirtualizer } from '@tanstack/react-virtual';
import { type RefObject, useEffect, useState } from 'react';

import { useRowHeightPx } from './useRowMetrics';

// Rows beyond the viewport also give the Tab key a next target.
const OVERSCAN_ROW_COUNT = 12;

interface VirtualRows {
  rowIndexes: number[];
  firstVisibleIndex: number;
  rowHeightPx: number;
  /** The height of the rows that are not rendered, above and below those that are. */
  paddingTopPx: number;
  paddingBottomPx: number;
}

/** Returns the distance of an element from the top of the document. */
function useDocumentOffsetPx(elementRef: RefObject<HTMLElement | null>): number {
  const [offsetPx, setOffsetPx] = useState(0);
  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const observer = new ResizeObserver(() => setOffsetPx(element.getBoundingClientRect().top + window.scrollY));
    observer.observe(document.body);
    return () => observer.disconnect();
  }, [elementRef]);
  return offsetPx;
}

/** Selects the rows of a table body that are near the window's viewport. */
export function useVirtualRows(bodyRef: RefObject<HTMLElement | null>, rowCount: number): VirtualRows {
  const rowHeightPx = useRowHeightPx();
  const virtualizer = useWindowVirtualizer({
    count: rowCount,
    estimateSize: () => rowHeightPx,
    overscan: OVERSCAN_ROW_COUNT,
    scrollMargin: useDocumentOffsetPx(bodyRef),
  });
  // The virtualizer caches the results of estimateSize.
  useEffect(() => virtualizer.measure(), [virtualizer, rowHeightPx]);

  const rowIndexes = virtualizer.getVirtualItems().map(({ index }) => index);
  const firstIndex = rowIndexes[0] ?? 0;
  return {
    rowIndexes,
    firstVisibleIndex: virtualizer.range?.startIndex ?? 0,
    rowHeightPx,
    paddingTopPx: firstIndex * rowHeightPx,
    paddingBottomPx: (rowCount - firstIndex - rowIndexes.length) * rowHeightPx,
  };
}
