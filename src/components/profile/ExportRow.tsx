import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useBanner } from '../../hooks/useBanner';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';
import { shareAccountData } from '../../services/account';
import { useTheme } from '../../theme';
import { IconDisc, ListRow } from '../common';

export function ExportRow(): ReactElement {
  const { colors } = useTheme();
  const services = useServices();
  const showBanner = useBanner();
  const { mutate: exportData, isPending } = useMutation({
    mutationFn: () => shareAccountData(services),
    onError: (error) => showBanner({ tone: 'danger', title: t('profile.export.failed'), message: getErrorText(error) }),
  });

  return (
    <ListRow
      leading={<IconDisc icon="download-outline" />}
      title={t('profile.export.action')}
      subtitle={t(isPending ? 'profile.export.preparing' : 'profile.export.detail')}
      trailing={isPending ? <ActivityIndicator color={colors.brandStroke} /> : undefined}
      onPress={isPending ? undefined : exportData}
    />
  );
}
