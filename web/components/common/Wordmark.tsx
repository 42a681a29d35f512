import type { ReactElement } from 'react';

import logoUrl from '../../../assets/logo.svg';
import { t } from '../../../src/i18n';

export function Wordmark(): ReactElement {
  return (
    <span className="wordmark display">
      <img src={logoUrl} alt="" />
      {t('common.appName')}
    </span>
  );
}
