import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { resendCodeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBanner } from '../../hooks/useBanner';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { t } from '../../i18n';
import { ActionButton, AppText, Column, ErrorNotice } from '../common';

// A new code replaces the previous one, so that one gets time to arrive.
const RESEND_DELAY_S = 30;

interface ResendCodeButtonProps {
  verificationId: string;
  onSent: () => void;
}

export function ResendCodeButton({ verificationId, onSent }: ResendCodeButtonProps): ReactElement {
  const showBanner = useBanner();
  const nowMs = useCurrentTimeMs(1000);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingS = RESEND_DELAY_S - Math.round((nowMs - sentAtMs) / 1000);
  const resend = useMutation({
    ...resendCodeMutation(),
    onSuccess() {
      setSentAtMs(nowMs);
      showBanner({ tone: 'success', title: t('auth.enterCode.resent') });
      onSent();
    },
  });

  return (
    <Column gap={4}>
      <ErrorNotice title={t('auth.requestCode.failed')} error={resend.error} />
      <ActionButton
        variant="text"
        label={remainingS > 0 ? t('auth.enterCode.resendCountdown', { remainingS }) : t('auth.enterCode.resend')}
        isDisabled={remainingS > 0}
        isBusy={resend.isPending}
        onPress={() => resend.mutate({ body: { verificationId } })}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('auth.enterCode.notReceived')}
      </AppText>
    </Column>
  );
}
