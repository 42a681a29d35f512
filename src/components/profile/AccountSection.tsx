import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { IconDisc, ListRow } from '../common';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileSection } from './ProfileSection';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  return (
    <>
      <ProfileSection title={t('profile.account.title')}>
        <ListRow
          leading={<IconDisc icon="log-out-outline" />}
          title={t('profile.signOut.action')}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          leading={<IconDisc icon="trash-outline" tone="danger" />}
          title={t('profile.delete.action')}
          titleColor="danger"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ProfileSection>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
