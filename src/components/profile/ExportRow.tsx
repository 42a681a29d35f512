import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { LOCAL_MUTATION_OPTIONS } from '../../api/queryClient';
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
  const { mutate, isPending } = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: () => shareAccountData(services),
  });

  // A callback of mutate is skipped after unmounting, so an export that a sign-out aborts shows no banner.
  function exportData(): void {
    const title = t('profile.export.failed');
    mutate(undefined, { onError: (error) => showBanner({ tone: 'danger', title, message: getErrorText(error) }) });
  }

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
