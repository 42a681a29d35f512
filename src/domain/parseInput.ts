/** Reads values as people type them. Each parser returns null for text that has no single meaning. */

export const JOIN_CODE_LENGTH = 6;

/** Maps full-width characters to ASCII and removes surrounding whitespace. */
function normalizeInput(text: string): string {
  return text.normalize('NFKC').trim();
}

export function parseWholeNumber(text: string): number | null {
  const input = normalizeInput(text);
  const isValid = /^(\d+|\d{1,3}([., ]\d{3})+)$/.test(input);
  return isValid ? Number(input.replace(/\D/g, '')) : null;
}

/** Accepts a decimal point or comma. "1,000" and "1.000" are refused, because each is a thousand in some countries. */
export function parseDecimal(text: string): number | null {
  const input = normalizeInput(text);
  const isNumber = /^(\d+[.,]?\d*|[.,]\d+)$/.test(input);
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d00$/.test(input);
  return isNumber && !isAmbiguous ? Number(input.replace(',', '.')) : null;
}

/** Parses m:ss or h:mm:ss. */
export function parseDurationS(text: string): number | null {
  const input = normalizeInput(text).replace(/\s*:\s*/g, ':');
  if (!/^\d{1,3}(:[0-5]\d){1,2}$/.test(input)) return null;
  return input.split(':').reduce((totalS, part) => totalS * 60 + Number(part), 0);
}

/** Accepts any case, and spaces or punctuation between the characters. */
export function normalizeCode(text: string): string {
  return normalizeInput(text)
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}
