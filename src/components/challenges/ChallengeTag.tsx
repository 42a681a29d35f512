import type { ReactElement } from 'react';

import type { ChallengeSummary } from '../../api/generated';
import { countDaysBetween, getChallengeStatus } from '../../domain/challenges';
import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { StatusTag } from '../common';

export interface ChallengeProps {
  challenge: ChallengeSummary;
  /** The phone's local date as yyyy-MM-dd. */
  today: string;
}

export function ChallengeTag({ challenge, today, activeTone }: ChallengeProps & { activeTone: Tone }): ReactElement {
  switch (getChallengeStatus(challenge, today)) {
    case 'upcoming': {
      const count = countDaysBetween(today, challenge.startDate);
      return <StatusTag tone="warning" label={t('challenges.tags.startsIn', { count })} />;
    }
    case 'active': {
      const count = countDaysBetween(today, challenge.endDate);
      return <StatusTag tone={activeTone} label={t('challenges.tags.daysLeft', { count })} />;
    }
    case 'completed':
      return <StatusTag tone="success" label={t('challenges.tags.completed')} />;
    case 'ended':
      return <StatusTag tone="neutral" label={t('challenges.tags.ended')} />;
  }
}
