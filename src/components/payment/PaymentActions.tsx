import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { getPayment, publishRace, type RaceDetail, setRegistrationSettings, startCheckout } from '../../api/generated';
import { formatPrice, getPaymentStage, isPaymentDue, type RaceWithPayment } from '../../domain/payment';
import { t } from '../../i18n';
import { ActionButton, ActionFooter, ErrorNotice } from '../common';

type PaymentAction = 'pay' | 'publish' | 'lowerLimit';

interface PaymentActionsProps extends RaceWithPayment {
  /** Called once the race is published and owes nothing. */
  onComplete: () => void;
}

async function openCheckout(race: RaceDetail): Promise<void> {
  const { data: payment } = await startCheckout({ path: { race_id: race.id } });
  if (payment.checkoutUrl) await Linking.openURL(payment.checkoutUrl);
}

async function publishIfDraft(race: RaceDetail): Promise<void> {
  if (race.status === 'draft') await publishRace({ path: { race_id: race.id } });
}

async function lowerLimit(race: RaceDetail): Promise<void> {
  const path = { race_id: race.id };
  const { data: payment } = await getPayment({ path });
  // A payment that arrived since the last poll keeps the limit that it paid for.
  if (payment.status === 'paid') return;
  await setRegistrationSettings({ path, body: { athleteLimit: payment.freeAthleteLimit, isListed: race.isListed } });
}

export function PaymentActions({ race, payment, onComplete }: PaymentActionsProps): ReactElement {
  const mutation = useMutation({
    mutationFn: async (action: PaymentAction) => {
      if (action === 'pay') return openCheckout(race);
      if (action === 'lowerLimit') await lowerLimit(race);
      await publishIfDraft(race);
      onComplete();
    },
  });
  const isDraft = race.status === 'draft';
  const isDue = isPaymentDue({ race, payment });
  const canPay = isDue && getPaymentStage(payment) !== 'processing';
  const price = formatPrice(payment);

  function bindAction(action: PaymentAction): { isBusy: boolean; onPress: () => void } {
    return {
      isBusy: mutation.isPending && mutation.variables === action,
      onPress: () => {
        if (!mutation.isPending) mutation.mutate(action);
      },
    };
  }

  return (
    <ActionFooter>
      <ErrorNotice title={t('common.actionFailed')} error={mutation.error} />
      {canPay && (
        <ActionButton
          icon="open-outline"
          label={t(payment.status === 'failed' ? 'organizer.payment.retry' : 'organizer.payment.pay', { price })}
          {...bindAction('pay')}
        />
      )}
      {isDraft && (
        <ActionButton
          icon={isDue ? 'lock-closed' : undefined}
          label={t('organizer.payment.publish')}
          isDisabled={isDue}
          {...bindAction('publish')}
        />
      )}
      {canPay && (
        <ActionButton
          variant="text"
          label={t(`organizer.payment.${isDraft ? 'draft' : 'published'}.lowerLimit`, {
            freeLimit: payment.freeAthleteLimit,
          })}
          {...bindAction('lowerLimit')}
        />
      )}
      {!isDraft && !canPay && <ActionButton label={t('common.done')} onPress={onComplete} />}
    </ActionFooter>
  );
}
