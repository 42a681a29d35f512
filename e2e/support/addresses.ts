export const API_PORT = process.env.E2E_API_PORT ?? '8200';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8300';

export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export function buildPublicPageUrl(race: { publicSlug: string }) {
  return `${API_URL}/r/${race.publicSlug}`;
}
