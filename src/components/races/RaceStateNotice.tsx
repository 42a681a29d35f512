import type { ReactElement } from 'react';

import type { RaceDetail } from '../../api/generated';
import { countOpenSlots } from '../../domain/raceEntry';
import type { RacePhase } from '../../domain/raceWindow';
import { t } from '../../i18n';
import { InlineNotice } from '../common';

const NOTICE_STYLES = {
  draft: { tone: 'warning', icon: 'create-outline' },
  afterWindow: { tone: 'neutral', icon: 'time-outline' },
  missedStart: { tone: 'warning', icon: 'time-outline' },
  closed: { tone: 'neutral', icon: 'flag-outline' },
} as const;

export function PhaseNotice({ kind }: { kind: keyof typeof NOTICE_STYLES }): ReactElement {
  return (
    <InlineNotice
      {...NOTICE_STYLES[kind]}
      title={t(`races.notice.${kind}Title`)}
      message={t(`races.notice.${kind}Message`)}
    />
  );
}

export function RaceFullNotice({ race }: { race: RaceDetail }): ReactElement {
  return (
    <InlineNotice
      tone="danger"
      icon="people-outline"
      title={t('races.notice.fullTitle')}
      message={t('races.notice.fullMessage', { count: race.effectiveAthleteLimit })}
    />
  );
}

/** Explains why the viewer cannot register or start. It renders nothing when they can, or have a result. */
export function RaceStateNotice({ race, phase }: { race: RaceDetail; phase: RacePhase }): ReactElement | null {
  const { registration } = race;
  if (registration && registration.status !== 'registered') return null;
  if (phase === 'draft' || phase === 'closed') return <PhaseNotice kind={phase} />;
  if (phase === 'afterWindow') return <PhaseNotice kind={registration ? 'missedStart' : phase} />;
  return !registration && countOpenSlots(race) === 0 ? <RaceFullNotice race={race} /> : null;
}
