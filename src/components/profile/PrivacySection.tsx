import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import { formatDateTime } from '../../domain/dates';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { IconDisc, ListRow, StatusTag } from '../common';
import { ExportRow } from './ExportRow';
import { ProfileSection } from './ProfileSection';
import { WithdrawConsentSheet } from './WithdrawConsentSheet';

function ConsentStatusRow({ consentAt }: { consentAt: string | null }): ReactElement {
  if (!consentAt) {
    return (
      <ListRow
        leading={<IconDisc icon="shield-outline" tone="warning" />}
        title={t('profile.privacy.consent')}
        subtitle={t('profile.privacy.consentNeeded')}
        trailing={<StatusTag tone="warning" label={t('profile.privacy.notGiven')} />}
      />
    );
  }
  return (
    <ListRow
      leading={<IconDisc icon="shield-checkmark" tone="success" />}
      title={t('profile.privacy.consent')}
      subtitle={t('profile.privacy.consentSince', { date: formatDateTime(new Date(consentAt), 'dayMonthYear') })}
      trailing={<StatusTag tone="success" label={t('profile.privacy.given')} />}
    />
  );
}

export function PrivacySection(): ReactElement {
  const navigation = useNavigation();
  const { consentAt } = useProfile();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const privacyPolicyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL;

  return (
    <>
      <ProfileSection title={t('profile.privacy.title')}>
        <ConsentStatusRow consentAt={consentAt} />
        <ListRow
          leading={<IconDisc icon="time-outline" />}
          title={t('auth.consent.retention.title')}
          subtitle={t('profile.privacy.retentionDetail')}
        />
        {consentAt ? (
          <ListRow
            leading={<IconDisc icon="hand-left-outline" />}
            title={t('profile.withdraw.action')}
            subtitle={t('profile.withdraw.detail')}
            onPress={() => setIsWithdrawing(true)}
          />
        ) : (
          <ListRow
            leading={<IconDisc icon="location-outline" tone="brand" />}
            title={t('profile.privacy.giveConsent')}
            subtitle={t('profile.privacy.giveConsentDetail')}
            onPress={() => navigation.navigate('Consent')}
          />
        )}
        <ExportRow />
        {privacyPolicyUrl ? (
          <ListRow
            leading={<IconDisc icon="document-text-outline" />}
            title={t('profile.privacy.policy')}
            onPress={() => void Linking.openURL(privacyPolicyUrl)}
          />
        ) : null}
      </ProfileSection>
      {isWithdrawing && <WithdrawConsentSheet onClose={() => setIsWithdrawing(false)} />}
    </>
  );
}
