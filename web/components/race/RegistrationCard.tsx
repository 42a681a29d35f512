import type { ReactElement } from 'react';

import { t } from '../../../src/i18n';

export function RegistrationCard({ joinCode }: { joinCode: string }): ReactElement {
  return (
    <div className="card registration">
      <dl>
        <dt className="label">{t('races.join.codeLabel')}</dt>
        <dd className="numeral">{joinCode}</dd>
      </dl>
      <a className="button primary" href={`chipless://join/${joinCode}`}>
        {t('publicPage.register.action')}
      </a>
    </div>
  );
}
