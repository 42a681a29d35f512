import type { ReactElement } from 'react';

import { radius } from '../../theme';
import { SkeletonBlock, SkeletonGroup, SkeletonSection } from '../common';

export function ImportSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <SkeletonBlock height={12} width={64} borderRadius={radius.tag} />
      <SkeletonBlock height={64} borderRadius={radius.control} />
      <SkeletonSection rowCount={4} />
    </SkeletonGroup>
  );
}
