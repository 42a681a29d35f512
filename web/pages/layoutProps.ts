import type { PublicRace } from '../../src/api/generated';
import type { RankingStatus } from '../../src/domain/rankingStatus';
import type { PublicRanking } from '../hooks/usePublicRanking';
import type { ViewOptions } from '../hooks/useViewOptions';

export interface LayoutProps {
  slug: string;
  race: PublicRace;
  ranking: PublicRanking;
  options: ViewOptions;
  /** Undefined until the ranking has loaded. */
  status: RankingStatus | undefined;
  /** Whether the registration card precedes or follows the other content. Null hides it. */
  registrationPlacement: 'first' | 'last' | null;
}
