/** A phone whose process can be killed, and whose network and storage can fail. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { type AxiosAdapter, AxiosError } from 'axios';

import { createFakeAdapters } from '../dev/fakeAdapters';
import { createInMemoryApi } from '../dev/inMemoryApi/inMemoryApi';
import { addRunRoutes } from '../dev/inMemoryApi/runRoutes';
import type { Profile } from '../src/api/generated';
import { buildRaceTarget, type RunTarget } from '../src/domain/runTarget';
import { createServices, type Services } from '../src/services/createServices';
import { buildProfile, buildRace, TEST_TIME_MS } from './builders';
import { finishRun, flushPromises, moveRunner, startRun } from './runner';

export const RACE_TARGET = buildRaceTarget(buildRace(), 27);

export type NetworkFault =
  | { type: 'timeout' | 'lostResponse' | 'captivePortal' }
  | { type: 'status'; status: number; code?: string; retryAfter?: string };

export type Phone = Awaited<ReturnType<typeof createPhone>>;

const launchedServices: Services[] = [];
const storageMocks = (['setItem', 'getItem', 'multiRemove'] as const).map((name) => {
  const mock = AsyncStorage[name] as jest.Mock;
  return { mock, implementation: mock.getMockImplementation() };
});

export function repairStorage() {
  storageMocks.forEach(({ mock, implementation }) => mock.mockReset().mockImplementation(implementation));
}

export function failStorageWrites() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('database or disk is full'));
}

export async function listRunStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('run'));
}

/** Returns the time of each point that the server holds for the first run. */
export function listUploadedTimesS({ server }: Phone) {
  return server.runs[0]?.points.map((point) => (point.t - TEST_TIME_MS) / 1000) ?? [];
}

afterEach(() => {
  repairStorage();
  launchedServices.splice(0).forEach((services) => services.queryClient.clear());
});

/** Each request takes the first of `faults`, and succeeds when there is none. */
function injectFaults(transport: AxiosAdapter, faults: NetworkFault[]): AxiosAdapter {
  return async (config) => {
    const fault = faults.shift();
    if (!fault) return transport(config);
    const response = { config, status: 200, statusText: '', headers: {}, data: '<html>Free Wi-Fi</html>' };
    if (fault.type === 'captivePortal') return response;
    if (fault.type === 'lostResponse') await transport(config);
    if (fault.type !== 'status') throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);

    const { status, code = 'unavailable', retryAfter } = fault;
    const data = JSON.stringify({ code, message: code });
    throw new AxiosError(code, undefined, config, null, {
      ...response,
      status,
      data,
      headers: { 'retry-after': retryAfter },
    });
  };
}

export async function createPhone(profile = buildProfile()) {
  const faults: NetworkFault[] = [];
  const api = createInMemoryApi((): boolean => phone.adapters.connectivity.isOnline());

  function launchProcess(timeMs: number) {
    const adapters = createFakeAdapters(timeMs);
    const transport = injectFaults(api.transport, faults);
    const services = createServices(adapters, { baseUrl: 'http://localhost', transport });
    services.queryClient.setQueryDefaults([], { retry: false, gcTime: Infinity });
    launchedServices.push(services);
    return { adapters, services };
  }

  const phone = {
    ...launchProcess(TEST_TIME_MS),
    api,
    faults,
    server: addRunRoutes(api),
    getState: () => phone.services.runStore.getState(),
    async signIn(user: Profile) {
      await phone.services.session.startSession({ token: `token-${user.id}`, user });
      await flushPromises();
    },
    /** Drops all memory. Storage and the state of the operating system remain. */
    async relaunchApp(downtimeS: number) {
      const { clock, connectivity, location, runNotification } = phone.adapters;
      Object.assign(phone, launchProcess(clock.getTimeMs() + downtimeS * 1000));
      phone.adapters.location.store.setState(location.store.getState());
      phone.adapters.runNotification.store.setState(runNotification.store.getState());
      phone.adapters.connectivity.setOnline(connectivity.isOnline());
      // Only a mounted app restores the session.
      if (location.isInForeground()) await phone.services.session.restoreSession();
      await flushPromises();
    },
  };
  await phone.signIn(profile);
  return phone;
}

export async function setOnline(phone: Phone, isOnline: boolean) {
  phone.adapters.connectivity.setOnline(isOnline);
  await flushPromises();
}

export async function recordOfflineRun(phone: Phone, target?: RunTarget, durationS = 30) {
  await setOnline(phone, false);
  await startRun(phone, target);
  await moveRunner(phone, durationS, 3);
  return finishRun(phone);
}
