import { onlineManager, type QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters/adapters';
import { type ApiConfig, configureHttpClient } from '../api/httpClient';
import { createQueryClient } from '../api/queryClient';
import { createRunServices, type RunServices } from './recording/createRunServices';
import { createSession, type Session } from './session';

export interface Services extends RunServices {
  adapters: Adapters;
  apiUrl: string;
  queryClient: QueryClient;
  session: Session;
}

/** Builds everything that must exist before React does: the location task can run without a mounted tree. */
export function createServices(adapters: Adapters, apiConfig: ApiConfig): Services {
  const queryClient = createQueryClient();
  const session = createSession(adapters.tokenStorage, queryClient);
  configureHttpClient(apiConfig, session);
  onlineManager.setEventListener((setOnline) => adapters.connectivity.subscribe(setOnline));

  return {
    adapters,
    apiUrl: apiConfig.baseUrl,
    queryClient,
    session,
    ...createRunServices(adapters, session, queryClient),
  };
}
