import type { ReactElement } from 'react';

import {
  QueryContent,
  Screen,
  ScreenScroll,
  SkeletonBlock,
  SkeletonHeadlineCard,
  TopBar,
} from '../../components/common';
import { PaymentActions } from '../../components/payment/PaymentActions';
import { PaymentOverview } from '../../components/payment/PaymentOverview';
import { useBanner } from '../../hooks/useBanner';
import { usePayment } from '../../hooks/usePayment';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

const SKELETON = (
  <>
    <SkeletonBlock height={68} width="85%" />
    <SkeletonHeadlineCard height={264} />
  </>
);

export function PaymentScreen({ route, navigation }: StackScreenProps<'Payment'>): ReactElement {
  const { raceId } = route.params;
  const query = usePayment(raceId);
  const showBanner = useBanner();
  const isDraft = query.data?.race.status === 'draft';

  // The stack is replaced, so that Back does not return to the editor.
  function openRace(): void {
    const routes = [
      { name: 'Home', params: { screen: 'Races' } },
      { name: 'RaceDetail', params: { raceId } },
    ] as const;
    navigation.reset({ routes: isDraft ? [...routes, { name: 'ShareRace', params: { raceId } }] : [...routes] });
    if (isDraft) showBanner({ tone: 'success', title: t('raceEditor.submit.published') });
  }

  return (
    <Screen>
      <TopBar title={t('organizer.payment.title')} />
      <ScreenScroll onRefresh={query.refetch}>
        <QueryContent query={query} skeleton={SKELETON} errorTitle={t('organizer.payment.loadFailed')}>
          {(data) => <PaymentOverview {...data} />}
        </QueryContent>
      </ScreenScroll>
      {query.data && <PaymentActions {...query.data} onComplete={openRace} />}
    </Screen>
  );
}
