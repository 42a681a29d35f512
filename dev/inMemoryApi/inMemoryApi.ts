/** An axios transport that answers from memory, for component tests. It holds no timing logic. */

import { type AxiosAdapter, AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorBody } from '../../src/api/generated';

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of every generated `…Data` type. */
interface OperationData {
  url: string;
  body?: unknown;
  path?: unknown;
  query?: unknown;
}

/** Path and query values arrive as strings, as they do over HTTP. */
interface RouteRequest<Data extends OperationData> {
  body: Data['body'];
  path: Record<keyof NonNullable<Data['path']>, string>;
  query: Partial<Record<keyof NonNullable<Data['query']>, string>>;
  token: string | undefined;
}

type RouteHandler<Data extends OperationData, Response> = (request: RouteRequest<Data>) => Response | Promise<Response>;

interface Route {
  method: HttpMethod;
  pattern: RegExp;
  handler: RouteHandler<OperationData, unknown>;
}

export interface InMemoryApi {
  transport: AxiosAdapter;
  /** Every request that reached the API, oldest first. */
  requests: { method: string; path: string; body: unknown }[];
  /** Adds a route, typed by the generated `…Data` and `…Response` types. A later route overrides an earlier one. */
  addRoute<Data extends OperationData, Response>(
    method: HttpMethod,
    url: Data['url'],
    handler: RouteHandler<Data, Response>,
  ): void;
}

/** Thrown by a route handler to answer with an error status. */
export class ApiRefusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: string, details?: ErrorBody['details']) {
    super(`Refused with status=${status}, code=${code}`);
    this.status = status;
    this.body = { code, message: this.message, details };
  }
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, body: unknown): AxiosResponse {
  return {
    config,
    status,
    statusText: '',
    headers: {},
    data: config.responseType === 'text' ? body : JSON.stringify(body),
  };
}

export function createInMemoryApi(isOnline: () => boolean): InMemoryApi {
  const routes: Route[] = [];
  const requests: InMemoryApi['requests'] = [];

  async function dispatchRequest(config: InternalAxiosRequestConfig): Promise<unknown> {
    const { pathname, searchParams } = new URL(String(config.url));
    const method = String(config.method).toUpperCase();
    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ method, path: pathname, body });

    const route = routes.findLast((candidate) => candidate.method === method && candidate.pattern.test(pathname));
    if (!route) throw new ApiRefusal(404, 'http_404');
    return route.handler({
      body,
      path: route.pattern.exec(pathname)?.groups ?? {},
      query: Object.fromEntries(searchParams),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    });
  }

  return {
    requests,
    addRoute(method, url, handler) {
      const pattern = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      routes.push({ method, pattern, handler: handler as Route['handler'] });
    },
    async transport(config) {
      if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      try {
        return buildResponse(config, 200, await dispatchRequest(config));
      } catch (error) {
        if (!(error instanceof ApiRefusal)) throw error;
        throw new AxiosError(error.message, undefined, config, null, buildResponse(config, error.status, error.body));
      }
    },
  };
}
