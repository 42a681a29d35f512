import type { ReactElement } from 'react';

import { getPaymentStage, isPaymentDue, type PaymentStage, type RaceWithPayment } from '../../domain/payment';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { AppText, Column, IconDisc, type IconName, InlineNotice, ListCard, ListRow, StatePanel } from '../common';
import { PaymentReceipt } from './PaymentReceipt';

const STAGE_STYLES: Record<PaymentStage, { tone: Tone; icon: IconName }> = {
  notStarted: { tone: 'neutral', icon: 'lock-closed-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  processing: { tone: 'warning', icon: 'hourglass-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  expired: { tone: 'warning', icon: 'timer-outline' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
};

export function PaymentOverview({ race, payment }: RaceWithPayment): ReactElement {
  const stage = getPaymentStage(payment);
  const { tone, icon } = STAGE_STYLES[stage];
  const raceKind = race.status === 'draft' ? 'draft' : 'published';
  const limits = { athleteLimit: race.athleteLimit, freeLimit: payment.freeAthleteLimit };

  if (stage !== 'paid' && !isPaymentDue({ race, payment })) {
    return (
      <StatePanel
        icon="checkmark"
        tone="success"
        title={t('organizer.payment.freeTitle')}
        message={t('organizer.payment.freeMessage', limits)}
      />
    );
  }

  return (
    <>
      <Column gap={2}>
        <AppText role="heading" variant="displayLg">
          {t(`organizer.payment.${raceKind}.${stage === 'paid' ? 'paidHeadline' : 'headline'}`)}
        </AppText>
        <AppText color="textMuted">{t('organizer.payment.subtitle')}</AppText>
      </Column>
      {stage !== 'notStarted' && (
        <InlineNotice
          tone={tone}
          icon={icon}
          title={t(`organizer.payment.notices.${stage}.title`)}
          message={t(`organizer.payment.notices.${stage}.message`, limits)}
        />
      )}
      <PaymentReceipt
        race={race}
        payment={payment}
        statusTag={{ tone, label: t(`organizer.payment.stages.${stage}`) }}
      />
      {stage === 'notStarted' && (
        <ListCard>
          <ListRow
            leading={<IconDisc icon={icon} />}
            title={t('organizer.payment.browserTitle')}
            subtitle={t('organizer.payment.browserMessage')}
          />
          <ListRow
            leading={<IconDisc icon="flag-outline" />}
            title={t(`organizer.payment.${raceKind}.nextTitle`)}
            subtitle={t(`organizer.payment.${raceKind}.nextMessage`, limits)}
          />
        </ListCard>
      )}
    </>
  );
}
