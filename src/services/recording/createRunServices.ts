import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../../adapters/adapters';
import type { Session } from '../session';

export type RunServices = object;

export function createRunServices(adapters: Adapters, session: Session, queryClient: QueryClient): RunServices {
  return {};
}
