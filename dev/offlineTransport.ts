import { type AxiosAdapter, AxiosError, getAdapter } from 'axios';

/** Returns the transport of a phone, which fails as a phone's does while `isOnline` is false. */
export function createOfflineTransport(isOnline: () => boolean): AxiosAdapter {
  const sendRequest = getAdapter('xhr');
  return async (config) => {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return sendRequest(config);
  };
}
