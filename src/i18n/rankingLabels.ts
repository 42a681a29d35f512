/** Ranking wording that the app and the public page share. */
import type { AthleteSplits, RaceCategory, RankingRow, Units } from '../api/generated';
import type { SplitsNotice } from '../domain/athleteSplits';
import { formatElapsedTime, formatPaceValue, joinDetails, joinSpokenParts, UNKNOWN_VALUE_TEXT } from '../domain/format';
import { getLivePositionChange } from '../domain/rankingRow';
import { t } from '.';
import { type CheckpointDistance, formatCheckpointName, formatOrdinal, formatSpokenDuration } from './labels';

export interface MetricText {
  label: string;
  value: string;
  unit?: string;
}

/** Lists the choices of the category filter. An undefined value is the overall ranking. */
export function listCategoryOptions(categories: RaceCategory[]): { value: string | undefined; label: string }[] {
  return [
    { value: undefined, label: t('ranking.overall') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function formatGap(gapS: number): string {
  return `+${formatElapsedTime(gapS)}`;
}

export function formatGapCaption({ gapS, section }: RankingRow): string | undefined {
  if (!gapS) return undefined;
  const key = section === 'finished' ? 'gapToWinner' : 'gapToFastest';
  return t(`ranking.splits.${key}`, { gap: formatGap(gapS) });
}

export function formatDataAge(ageMs: number): string {
  const ageS = Math.floor(ageMs / 1000);
  if (ageS < 1) return t('ranking.age.now');
  if (ageS < 60) return t('ranking.age.seconds', { count: ageS });
  if (ageS < 3600) return t('ranking.age.minutes', { count: Math.floor(ageS / 60) });
  return t('ranking.age.hours', { count: Math.floor(ageS / 3600) });
}

export function formatLastCheckpoint(row: RankingRow, checkpoints: CheckpointDistance[], units: Units): string | null {
  return row.lastCheckpointOrder === null ? null : formatCheckpointName(checkpoints, row.lastCheckpointOrder, units);
}

export function getSplitsNoticeText(notice: SplitsNotice): { title: string; message: string } {
  return { title: t(`ranking.splits.${notice}.title`), message: t(`ranking.splits.${notice}.message`) };
}

function formatCategory({ row, categoryPosition }: AthleteSplits): string | null {
  if (categoryPosition === null || row.categoryName === null) return row.categoryName;
  return t('ranking.splits.categoryPosition', {
    position: formatOrdinal(categoryPosition),
    category: row.categoryName,
  });
}

/** Formats "1st in F 18–29 · Phone GPS". */
export function formatAthleteDetails(splits: AthleteSplits): string {
  return joinDetails(formatCategory(splits), splits.source && t(`ranking.splits.sources.${splits.source}`));
}

/** Formats an athlete's time, average pace and overall position. */
export function formatResultMetrics(
  { row, athleteCount }: AthleteSplits,
  checkpoints: CheckpointDistance[],
  units: Units,
): MetricText[] {
  const checkpoint = formatLastCheckpoint(row, checkpoints, units);
  const isPartialTime = checkpoint !== null && row.lastCheckpointOrder !== checkpoints.length - 1;
  return [
    {
      label: isPartialTime ? t('ranking.splits.timeAt', { checkpoint }) : t('ranking.splits.time'),
      value: row.timeS === null ? UNKNOWN_VALUE_TEXT : formatElapsedTime(row.timeS),
    },
    { label: t('ranking.splits.averagePace'), value: formatPaceValue(row.paceSPerKm, units), unit: `/${units}` },
    {
      label: t('ranking.overall'),
      value: String(row.position ?? UNKNOWN_VALUE_TEXT),
      unit: row.position === null ? undefined : t('ranking.splits.ofCount', { count: athleteCount }),
    },
  ];
}

/** Formats "11th, bib 27, Nora Vasik, Km 3, 14 minutes 39 seconds", for screen readers. */
export function formatSpokenRow(row: RankingRow, checkpoints: CheckpointDistance[], units: Units): string {
  const positionChange = getLivePositionChange(row);
  return joinSpokenParts(
    row.position === null ? t(`ranking.sections.${row.section}`) : formatOrdinal(row.position),
    t('ranking.spoken.bib', { bib: row.bib }),
    row.name,
    formatLastCheckpoint(row, checkpoints, units),
    row.timeS !== null && formatSpokenDuration(row.timeS),
    row.isManual && t('ranking.spoken.manual'),
    positionChange > 0 && t('ranking.spoken.gained', { count: positionChange }),
    positionChange < 0 && t('ranking.spoken.lost', { count: -positionChange }),
  );
}
