import { type AxiosAdapter, create as createAxios, HttpStatusCode, isAxiosError } from 'axios';

import { parseApiFailure } from './apiFailure';
import { client } from './generated/client.gen';

// Android applies no timeout by default.
const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiConfig {
  baseUrl: string;
  /** Replaces the network transport of axios. */
  transport?: AxiosAdapter;
}

interface TokenSource {
  getToken(): Promise<string | undefined>;
  getAbortSignal(): AbortSignal;
  /** Called with the token and the error code of a request that the server answered with 401. */
  handleRejectedToken(token: string, errorCode: string): Promise<void>;
}

/** Configures the client behind every generated API function. */
export function configureHttpClient({ baseUrl, transport }: ApiConfig, tokenSource: TokenSource): void {
  const axios = createAxios({ timeout: REQUEST_TIMEOUT_MS, adapter: transport });

  // No response may arrive after its session has ended. A query has its own signal, which its removal aborts.
  axios.interceptors.request.use((config) => ({ ...config, signal: config.signal ?? tokenSource.getAbortSignal() }));

  axios.interceptors.response.use(undefined, async (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized) {
      const token = String(error.config?.headers.Authorization).replace('Bearer ', '');
      await tokenSource.handleRejectedToken(token, parseApiFailure(error).code);
    }
    throw error;
  });

  client.setConfig({ axios, baseURL: baseUrl, auth: () => tokenSource.getToken() });
}
