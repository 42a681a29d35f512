import type { ReactElement } from 'react';

import { t } from '../../../src/i18n';
import type { Tone } from '../../../src/theme/colors';
import { Icon, type IconName } from './Icon';
import { getToneStyle } from './toneStyle';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  message: string;
}

export function Notice({ tone, icon, title, message }: NoticeProps): ReactElement {
  return (
    <div role="status" className="notice" style={getToneStyle(tone)}>
      {icon && <Icon name={icon} />}
      <div>
        <strong>{title}</strong>
        <p className="caption">{message}</p>
      </div>
    </div>
  );
}

export function ConnectionLostNotice(): ReactElement {
  return (
    <Notice
      tone="warning"
      icon="offline"
      title={t('publicPage.connectionLost.title')}
      message={t('publicPage.connectionLost.message')}
    />
  );
}
