import type { ReactElement } from 'react';

import { Screen, TabScroll, TabTitleBar } from '../../components/common';
import { AccountSection } from '../../components/profile/AccountSection';
import { PreferencesSection } from '../../components/profile/PreferencesSection';
import { PrivacySection } from '../../components/profile/PrivacySection';
import { ProfileHeader } from '../../components/profile/ProfileHeader';
import { t } from '../../i18n';
import { space } from '../../theme';

export function ProfileScreen(): ReactElement {
  return (
    <Screen isTabRoot>
      <TabTitleBar title={t('common.tabs.Profile')} />
      <TabScroll contentContainerStyle={{ gap: space.sectionGap }}>
        <ProfileHeader />
        <PreferencesSection />
        <PrivacySection />
        <AccountSection />
      </TabScroll>
    </Screen>
  );
}
