import { useSyncExternalStore } from 'react';

import { calculatePageLimit } from '../../src/domain/rankingLayout';

const ROW_HEIGHT_REM = 3.5;

function subscribeToResize(onResize: () => void): () => void {
  window.addEventListener('resize', onResize);
  return () => window.removeEventListener('resize', onResize);
}

/** The root font size follows the browser's text size, and grows on very wide screens. */
function measureRowHeightPx(): number {
  return Math.round(ROW_HEIGHT_REM * parseFloat(getComputedStyle(document.documentElement).fontSize));
}

export function useRowHeightPx(): number {
  return useSyncExternalStore(subscribeToResize, measureRowHeightPx);
}

/** Returns the number of rows to request for the window's height. */
export function usePageLimit(): number {
  return useSyncExternalStore(subscribeToResize, () => calculatePageLimit(window.innerHeight / measureRowHeightPx()));
}
