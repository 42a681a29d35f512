/** The app and the public page share these, so this file imports no React Native. */
import type { RankingSection } from '../../api/generated';
import type { Tone } from '../../theme/colors';

export const SECTION_TONES: Record<RankingSection, Tone> = {
  finished: 'success',
  onCourse: 'brand',
  underReview: 'warning',
  dnf: 'neutral',
  dq: 'danger',
  notStarted: 'neutral',
};

export const STATUS_TAGS = {
  startList: { tone: 'neutral' },
  live: { tone: 'solid', hasDot: true },
  provisional: { tone: 'warning' },
  final: { tone: 'success' },
} as const;
