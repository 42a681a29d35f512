import type { ReactElement } from 'react';

import { EMPTY_CELL_TEXT } from '../../../src/domain/format';
import { t } from '../../../src/i18n';
import { medalColors } from '../../../src/theme/colors';

export function PositionPlate({
  position,
  canWinMedal,
}: {
  position: number | null;
  canWinMedal: boolean;
}): ReactElement {
  const medalColor = position !== null && canWinMedal ? medalColors[position - 1] : undefined;
  return (
    <span className="position display" data-medal={medalColor !== undefined}>
      {medalColor && <span className="medal" style={{ backgroundColor: medalColor }} />}
      {position ?? EMPTY_CELL_TEXT}
    </span>
  );
}

export function BibTag({ bib }: { bib: number }): ReactElement {
  return <span className="bib numeral">{bib}</span>;
}

export function PositionChange({ change }: { change: number }): ReactElement | null {
  if (change === 0) return null;
  const direction = change > 0 ? 'gained' : 'lost';
  const count = Math.abs(change);
  return (
    <span
      role="img"
      aria-label={t(`ranking.spoken.${direction}`, { count })}
      className={`position-change ${direction}`}
    >
      {count}
    </span>
  );
}
