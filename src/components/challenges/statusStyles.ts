import type { ChallengeStatus } from '../../domain/challenges';
import type { ColorToken, Tone } from '../../theme';
import type { IconName } from '../common';

export const STATUS_STYLES: Record<ChallengeStatus, { icon: IconName; tone: Tone; barColor: ColorToken }> = {
  upcoming: { icon: 'calendar', tone: 'warning', barColor: 'brandStroke' },
  active: { icon: 'flame', tone: 'brand', barColor: 'brandStroke' },
  completed: { icon: 'trophy', tone: 'success', barColor: 'success' },
  ended: { icon: 'flag', tone: 'neutral', barColor: 'borderControl' },
};
