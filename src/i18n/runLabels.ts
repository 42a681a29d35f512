import type { RunTarget } from '../domain/runTarget';
import { t } from '.';

export function formatTargetName(target: RunTarget): string {
  if (target.kind === 'free') return t('run.kinds.free');
  return target.kind === 'race' ? target.race.name : target.challenge.name;
}
