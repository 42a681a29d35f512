/** The server's maximum for search text, which is the length of the longest name. */
export const MAX_SEARCH_LENGTH = 80;
export const SEARCH_DEBOUNCE_MS = 250;
