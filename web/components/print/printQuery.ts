import type { UseQueryOptions } from '@tanstack/react-query';

import {
  type Awards,
  getPublicAwards,
  getPublicRanking,
  type RankingRow,
  type RankingSummary,
  type RankingView,
} from '../../../src/api/generated';
import { MAX_PAGE_ROW_COUNT } from '../../../src/domain/rankingLayout';

export interface PrintData {
  summary: RankingSummary;
  awards: Awards;
  rows: RankingRow[];
}

async function fetchView(slug: string, pageIndex: number): Promise<RankingView> {
  const query = { offset: pageIndex * MAX_PAGE_ROW_COUNT, limit: MAX_PAGE_ROW_COUNT };
  const { data } = await getPublicRanking({ path: { slug }, query });
  return data;
}

async function fetchPrintData(slug: string): Promise<PrintData> {
  const [{ summary, page }, { data: awards }] = await Promise.all([
    fetchView(slug, 0),
    getPublicAwards({ path: { slug } }),
  ]);
  const rows = [...page.rows];
  for (let pageIndex = 1; pageIndex * MAX_PAGE_ROW_COUNT < page.totalCount; pageIndex++) {
    const view = await fetchView(slug, pageIndex);
    rows.push(...view.page.rows);
  }
  // An athlete who loses positions between two requests can be on both pages. The later row is the newer one.
  const latestRows = new Map(rows.map((row) => [row.bib, row]));
  return { summary, awards, rows: rows.filter((row) => latestRows.get(row.bib) === row) };
}

/** Loads the awards and every page of the overall ranking. */
export function buildPrintQuery(slug: string): UseQueryOptions<PrintData> {
  return { queryKey: ['print', slug], queryFn: () => fetchPrintData(slug) };
}
