import { onlineManager, type QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../adapters/adapters';
import { type ApiConfig, configureHttpClient } from '../api/httpClient';
import { createQueryClient } from '../api/queryClient';
import { handleRejectedToken } from './account';
import { createRunServices, type RunServices } from './recording/createRunServices';
import { createSession, type Session } from './session';
import { createSignOutQueue, type SignOutQueue } from './signOutQueue';

export interface Services extends RunServices {
  adapters: Adapters;
  apiUrl: string;
  queryClient: QueryClient;
  session: Session;
  signOutQueue: SignOutQueue;
}

/** Builds everything that must exist before React does: the location task can run without a mounted tree. */
export function createServices(adapters: Adapters, apiConfig: ApiConfig): Services {
  const queryClient = createQueryClient();
  const session = createSession(adapters, queryClient);
  const signOutQueue = createSignOutQueue(adapters.tokenStorage);
  const services = {
    adapters,
    apiUrl: apiConfig.baseUrl,
    queryClient,
    session,
    signOutQueue,
    ...createRunServices(adapters, session, queryClient),
  };

  configureHttpClient(apiConfig, {
    getToken: session.getToken,
    getAbortSignal: session.getAbortSignal,
    handleRejectedToken: (token, errorCode) => handleRejectedToken(services, token, errorCode),
  });
  onlineManager.setEventListener((setOnline) => adapters.connectivity.subscribe(setOnline));

  void signOutQueue.sendSignOuts();
  adapters.connectivity.subscribe((isOnline) => {
    if (isOnline) void signOutQueue.sendSignOuts();
  });
  adapters.location.subscribeToForeground((isInForeground) => {
    if (isInForeground) void signOutQueue.sendSignOuts();
  });
  return services;
}
