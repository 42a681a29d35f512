import { HttpStatusCode, isAxiosError } from 'axios';

import { zErrorBody } from './generated/zod.gen';

export interface ApiFailure {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  details: Record<string, string | number>;
}

export function parseApiFailure(error: unknown): ApiFailure {
  if (!isAxiosError(error)) return { status: null, code: 'unknown', details: {} };
  if (!error.response) return { status: null, code: 'network', details: {} };

  const { status, data } = error.response;
  // The body limit answers before the server's error handlers run, so a 413 has no code.
  if (status === HttpStatusCode.PayloadTooLarge) return { status, code: 'too_large', details: {} };
  // A proxy can answer with any body.
  const body = zErrorBody.safeParse(data).data;
  return { status, code: body?.code ?? 'unknown', details: body?.details ?? {} };
}

/** Tells whether the same request can succeed later. */
export function isRetryableError(error: unknown): boolean {
  const { status } = parseApiFailure(error);
  return (
    status === null ||
    status === HttpStatusCode.RequestTimeout ||
    status === HttpStatusCode.TooManyRequests ||
    status >= HttpStatusCode.InternalServerError
  );
}
