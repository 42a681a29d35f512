import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { ResultReview } from '../../api/generated';
import { acceptResultMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { describeReviewFlag } from '../../i18n/reviewFlagLabels';
import { createThemedStyles, space } from '../../theme';
import { ActionButton, Card, Column, ErrorNotice, InlineNotice, Row } from '../common';
import { RosterRow, type RosterRowProps } from './RosterRow';

interface ReviewCardProps extends RosterRowProps {
  raceId: string;
  review: ResultReview;
  onDisqualify: (bib: number) => void;
}

export function ReviewCard({ raceId, review, onDisqualify, ...rowProps }: ReviewCardProps): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const acceptance = useMutation(acceptResultMutation());
  const { bib, name } = rowProps.entry;

  return (
    <Card style={styles.card}>
      <RosterRow {...rowProps} />
      <Column gap={12} style={styles.body}>
        {review.flags.map((flag) => (
          <InlineNotice
            key={flag.kind}
            tone="warning"
            icon="alert-circle"
            {...describeReviewFlag(flag, rowProps.checkpoints, units)}
          />
        ))}
        <ErrorNotice title={t('common.actionFailed')} error={acceptance.error} />
        <Row gap={8} style={styles.buttons}>
          <ActionButton
            isCompact
            variant="inverse"
            icon="checkmark"
            label={t('organizer.review.accept')}
            accessibilityLabel={t('organizer.review.acceptLabel', { name })}
            isBusy={acceptance.isPending}
            onPress={() => acceptance.mutate({ path: { race_id: raceId, bib }, body: { runId: review.runId } })}
            style={styles.button}
          />
          <ActionButton
            isCompact
            variant="danger"
            icon="ban-outline"
            label={t('organizer.entry.disqualify')}
            accessibilityLabel={t('organizer.review.disqualifyLabel', { name })}
            onPress={() => onDisqualify(bib)}
            style={styles.button}
          />
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 2, paddingTop: 6, paddingHorizontal: 0, marginBottom: space.cardGap, borderColor: colors.warning },
  body: { paddingHorizontal: space.cardPadding },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '48%' },
}));
