import { createFakeAdapters } from '../dev/fakeAdapters';
import { createInMemoryApi } from '../dev/inMemoryApi/inMemoryApi';
import type { GetProfileData, Profile } from '../src/api/generated';
import { createServices, type Services } from '../src/services/createServices';
import { buildProfile, TEST_TIME_MS } from './builders';

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

const createdServices: Services[] = [];

// Clearing cancels the cache's timers, which would keep Jest running.
afterEach(() => createdServices.splice(0).forEach((services) => services.queryClient.clear()));

/** Builds the real services on fake adapters and an in-memory API. A null `profile` leaves the app signed out. */
export async function createTestEnvironment(profile: Profile | null = buildProfile()) {
  const adapters = createFakeAdapters(TEST_TIME_MS);
  const api = createInMemoryApi(adapters.connectivity.isOnline);
  const services = createServices(adapters, { baseUrl: 'http://localhost', transport: api.transport });
  createdServices.push(services);
  services.queryClient.setQueryDefaults([], { retry: false, gcTime: Infinity });

  if (profile) {
    api.addRoute<GetProfileData, Profile>('GET', '/me', () => profile);
    await services.session.startSession({ token: `token-${profile.id}`, user: profile });
  }
  return { adapters, api, services };
}
