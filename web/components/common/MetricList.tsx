import type { ReactElement } from 'react';

import type { MetricText } from '../../../src/i18n/rankingLabels';

export function MetricList({ metrics }: { metrics: (MetricText & { isHighlighted?: boolean })[] }): ReactElement {
  return (
    <dl className="metrics">
      {metrics.map(({ label, value, unit, isHighlighted }) => (
        <div key={label}>
          <dt className="label">{label}</dt>
          <dd className="numeral" data-highlighted={isHighlighted}>
            {value}
            {unit && <span className="caption"> {unit}</span>}
          </dd>
        </div>
      ))}
    </dl>
  );
}
