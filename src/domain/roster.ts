import type { RosterEntry } from '../api/generated';

export const ROSTER_FILTERS = ['all', 'review', 'started', 'finished', 'dnf', 'dq', 'registered'] as const;

export type RosterFilter = (typeof ROSTER_FILTERS)[number];
export type RosterStatus = Exclude<RosterFilter, 'all'>;

// Letters that Unicode does not decompose.
const ASCII_SPELLINGS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss' };

// A refetch keeps the identity of unchanged entries, so each name is normalized once rather than per keystroke.
const normalizedNames = new WeakMap<RosterEntry, string>();

function normalizeText(text: string): string {
  const letters = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
  return Array.from(letters, (letter) => ASCII_SPELLINGS[letter] ?? letter).join('');
}

function getNormalizedName(entry: RosterEntry): string {
  const name = normalizedNames.get(entry) ?? normalizeText(entry.name);
  normalizedNames.set(entry, name);
  return name;
}

export function getRosterStatus(entry: RosterEntry): RosterStatus {
  return entry.isUnderReview ? 'review' : entry.status;
}

export function filterRoster(entries: RosterEntry[], filter: RosterFilter): RosterEntry[] {
  return filter === 'all' ? entries : entries.filter((entry) => getRosterStatus(entry) === filter);
}

/** Every word of `searchText` must be the bib or a part of the name, ignoring case, accents and apostrophes. */
export function searchRoster(entries: RosterEntry[], searchText: string): RosterEntry[] {
  const words = normalizeText(searchText).match(/[^\s#]+/g) ?? [];
  return entries.filter((entry) =>
    words.every((word) => Number(word) === entry.bib || getNormalizedName(entry).includes(word)),
  );
}
