import { type AxiosAdapter, create as createAxios, HttpStatusCode, isAxiosError } from 'axios';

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
  /** Called with the token of a request that the server answered with 401. */
  handleRejectedToken(token: string): Promise<void>;
}

/** Configures the client behind every generated API function. */
export function configureHttpClient({ baseUrl, transport }: ApiConfig, tokenSource: TokenSource): void {
  const axios = createAxios({ timeout: REQUEST_TIMEOUT_MS, adapter: transport });

  axios.interceptors.response.use(undefined, async (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized) {
      await tokenSource.handleRejectedToken(String(error.config?.headers.Authorization).replace('Bearer ', ''));
    }
    throw error;
  });

  client.setConfig({ axios, baseURL: baseUrl, auth: () => tokenSource.getToken() });
}
