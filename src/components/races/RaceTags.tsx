import type { ReactElement } from 'react';

import type { OwnRegistration, RaceMode, RaceSummary } from '../../api/generated';
import { countOpenSlots } from '../../domain/raceEntry';
import type { RacePhase } from '../../domain/raceWindow';
import { t } from '../../i18n';
import { StatusTag } from '../common';
import { SectionTag } from '../ranking/SectionTag';

const PHASE_TONES = { draft: 'warning', beforeWindow: 'brand', afterWindow: 'neutral', closed: 'neutral' } as const;

export function PhaseTag({ phase, mode }: { phase: RacePhase; mode: RaceMode }): ReactElement {
  if (phase !== 'inWindow') return <StatusTag tone={PHASE_TONES[phase]} label={t(`races.tag.${phase}`)} />;
  if (mode === 'virtual') return <StatusTag tone="solid" label={t('races.tag.openNow')} />;
  return <StatusTag hasDot tone="solid" label={t('races.tag.live')} />;
}

export function CapacityTag({ race }: { race: RaceSummary }): ReactElement {
  const count = countOpenSlots(race);
  if (count === 0) return <StatusTag tone="neutral" label={t('races.tag.full')} />;
  return <StatusTag tone="success" label={t('races.tag.openSlots', { count })} />;
}

export function FinishTag({ registration }: { registration: OwnRegistration }): ReactElement {
  if (registration.isUnderReview) return <StatusTag tone="warning" label={t('ranking.sections.underReview')} />;
  if (registration.isManual) return <StatusTag tone="neutral" label={t('ranking.manual')} />;
  return <SectionTag section="finished" />;
}
