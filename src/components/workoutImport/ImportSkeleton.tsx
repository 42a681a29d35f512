import type { ReactElement } from 'react';

import { radius } from '../../theme';
import { SkeletonBlock, SkeletonGroup } from '../common';

const CARD_COUNT = 4;

export function ImportSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={12} width={64} borderRadius={radius.tag} />
      <SkeletonBlock height={64} borderRadius={radius.control} />
      <SkeletonBlock height={22} width={140} borderRadius={radius.tag} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={82} />
      ))}
    </SkeletonGroup>
  );
}
