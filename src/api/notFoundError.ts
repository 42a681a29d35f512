/** Separate from apiFailure.ts, whose zod schemas would add to the public page's script. */
import { HttpStatusCode, isAxiosError } from 'axios';

export function isNotFoundError(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === HttpStatusCode.NotFound;
}
