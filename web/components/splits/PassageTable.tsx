import type { ReactElement } from 'react';

import type { Units } from '../../../src/api/generated';
import { calculateLegPaces, type Passages } from '../../../src/domain/athleteSplits';
import { findLeg, getCheckpointState } from '../../../src/domain/checkpoints';
import { EMPTY_CELL_TEXT, formatElapsedTime, formatPaceValue } from '../../../src/domain/format';
import { t } from '../../../src/i18n';
import { formatCheckpointName } from '../../../src/i18n/labels';
import { Tag } from '../common/Tag';

export function PassageTable({ passages, units }: { passages: Passages; units: Units }): ReactElement {
  const { checkpoints, passageTimesS, positions } = passages;
  const pacesByDistance = new Map(calculateLegPaces(passages).map((leg) => [leg.endDistanceM, leg.paceSPerKm]));
  const valueTitles = [
    t('common.passages.rank'),
    t('common.passages.split'),
    t('common.splits.unit', { units }),
    t('common.passages.time'),
  ];

  function renderValueCells(order: number, distanceM: number): ReactElement {
    const timeS = passageTimesS[order];
    if (timeS === null) {
      return (
        <td colSpan={valueTitles.length}>
          <Tag tone="warning" label={t('common.checkpoint.missed')} />
        </td>
      );
    }
    const leg = findLeg(order, passageTimesS);
    const paceSPerKm = pacesByDistance.get(distanceM);
    return (
      <>
        <td className="caption">{positions[order] ?? EMPTY_CELL_TEXT}</td>
        <td className="caption">{leg ? formatElapsedTime(leg.splitS) : EMPTY_CELL_TEXT}</td>
        <td className="caption">{paceSPerKm ? formatPaceValue(paceSPerKm, units) : EMPTY_CELL_TEXT}</td>
        <td className="numeral">{timeS === undefined ? EMPTY_CELL_TEXT : formatElapsedTime(timeS)}</td>
      </>
    );
  }

  return (
    <table className="card passages" aria-label={t('common.passages.title')}>
      <thead>
        <tr>
          {[t('common.passages.checkpoint'), ...valueTitles].map((title) => (
            <th key={title} scope="col" className="label">
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {checkpoints.map(({ id, distanceFromStartM }, order) => (
          <tr key={id} data-state={getCheckpointState(order, passageTimesS)}>
            <th scope="row">{formatCheckpointName(checkpoints, order, units)}</th>
            {renderValueCells(order, distanceFromStartM)}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
