import type { ReactElement, ReactNode } from 'react';

import { t } from '../../../src/i18n';
import type { Tone } from '../../../src/theme/colors';
import { Icon, type IconName } from './Icon';
import { getToneStyle } from './toneStyle';

interface StatePanelProps {
  icon: IconName;
  tone?: Tone;
  /** `h1` when the panel is the whole page. */
  headingTag?: 'h1' | 'h2';
  title: string;
  message: string;
  children?: ReactNode;
}

interface LoadFailurePanelProps extends Pick<StatePanelProps, 'title' | 'headingTag'> {
  onRetry: () => unknown;
}

export function StatePanel({
  icon,
  tone = 'brand',
  headingTag: Heading = 'h2',
  title,
  message,
  children,
}: StatePanelProps): ReactElement {
  return (
    <div role="status" className="state-panel">
      <div className="state-artwork">
        <svg className="state-course" viewBox="0 0 260 120" aria-hidden>
          <path d="M8 96C50 110 50 30 95 44s50 48 90 34 30-62 67-56" />
        </svg>
        <span className="state-icon" style={getToneStyle(tone)}>
          <Icon name={icon} />
        </span>
      </div>
      <Heading className="state-title">{title}</Heading>
      <p>{message}</p>
      <div className="state-actions">{children}</div>
    </div>
  );
}

export function LoadFailurePanel({ onRetry, ...heading }: LoadFailurePanelProps): ReactElement {
  return (
    <StatePanel icon="offline" tone="danger" message={t('publicPage.loadFailedMessage')} {...heading}>
      <button type="button" className="button primary" onClick={() => onRetry()}>
        {t('common.tryAgain')}
      </button>
    </StatePanel>
  );
}
