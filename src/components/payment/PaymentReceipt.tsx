import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatDateTime, parseLocalDateTime } from '../../domain/dates';
import { formatDistanceWithUnit, joinDetails } from '../../domain/format';
import { formatPrice, type RaceWithPayment } from '../../domain/payment';
import { useUnits } from '../../hooks/useProfile';
import { i18n, t } from '../../i18n';
import { space, useTheme } from '../../theme';
import { AppText, Card, Column, ListRow, Row, StatusTag, type StatusTagProps } from '../common';
import { RouteThumbnail } from '../map/RouteThumbnail';

interface PaymentReceiptProps extends RaceWithPayment {
  statusTag: StatusTagProps;
}

function ReceiptLine({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row accessible justify="space-between" style={styles.line}>
      <AppText color="textMuted">{label}</AppText>
      {children}
    </Row>
  );
}

export function PaymentReceipt({ race, payment, statusTag }: PaymentReceiptProps): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<RouteThumbnail segments={[race.course?.outline ?? []]} fallbackIcon="flag-outline" size={56} />}
        title={race.name}
        subtitle={joinDetails(
          formatDateTime(parseLocalDateTime(race.date), 'weekdayDayMonthYear'),
          race.courseDistanceM !== null && formatDistanceWithUnit(race.courseDistanceM, units),
        )}
      />
      <Column gap={11} style={styles.lines}>
        <ReceiptLine label={t('organizer.payment.athleteLimit')}>
          <AppText variant="bodyStrong">{race.athleteLimit.toLocaleString(i18n.language)}</AppText>
        </ReceiptLine>
        <ReceiptLine label={t('organizer.payment.freeLimit')}>
          <AppText variant="bodyStrong">{payment.freeAthleteLimit}</AppText>
        </ReceiptLine>
        <ReceiptLine label={t('organizer.payment.status')}>
          <StatusTag {...statusTag} />
        </ReceiptLine>
      </Column>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.borderControl} strokeDasharray="4 4" />
      </Svg>
      <Row accessible justify="space-between" style={[styles.line, styles.total]}>
        <AppText variant="heading">{t('organizer.payment.total')}</AppText>
        <Row gap={6} align="baseline">
          <AppText variant="metricLg">{formatPrice(payment)}</AppText>
          <AppText variant="caption" color="textMuted">
            {payment.currency}
          </AppText>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 6, paddingBottom: 14 },
  lines: { paddingTop: 4, paddingBottom: 14 },
  line: { flexWrap: 'wrap', paddingHorizontal: space.cardPadding },
  total: { paddingTop: 14 },
});
