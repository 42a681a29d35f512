import type { RaceDetail, RacePayment } from '../api/generated';

export type PaymentStage = 'notStarted' | 'pending' | 'processing' | 'failed' | 'expired' | 'paid';

export interface RaceWithPayment {
  race: RaceDetail;
  payment: RacePayment;
}

export function getPaymentStage({ status, checkoutUrl, isExpired }: RacePayment): PaymentStage {
  if (status === 'pending' && checkoutUrl === null) return 'processing';
  if (status === 'failed' && isExpired) return 'expired';
  return status ?? 'notStarted';
}

export function isPaymentDue({ race, payment }: RaceWithPayment): boolean {
  return payment.status !== 'paid' && race.athleteLimit > payment.freeAthleteLimit;
}

export function formatPrice({ price, currency }: Pick<RacePayment, 'price' | 'currency'>): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(price);
}
