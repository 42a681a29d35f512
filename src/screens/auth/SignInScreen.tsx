import type { ReactElement } from 'react';

import { Screen, TabTitleBar } from '../../components/common';
import { t } from '../../i18n';

export function SignInScreen(): ReactElement {
  return (
    <Screen isTabRoot>
      <TabTitleBar title={t('common.appName')} />
    </Screen>
  );
}
