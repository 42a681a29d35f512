import type { AthleteSplits, GetAthleteSplitsData, GetRankingData, RankingView } from '../../src/api/generated';
import { ApiRefusal, type InMemoryApi } from './inMemoryApi';

interface ViewFilter {
  categoryId?: string;
  search?: string;
}

/** `getView` returns every row of a filter, already ranked. The route takes the page and the pinned row from them. */
export function addRankingRoute(api: InMemoryApi, getView: (filter: ViewFilter) => RankingView): void {
  api.addRoute<GetRankingData, RankingView>('GET', '/races/{race_id}/ranking', ({ query }) => {
    const { summary, page } = getView(query);
    const offset = Number(query.offset);
    return {
      summary,
      page: { ...page, offset, rows: page.rows.slice(offset, offset + Number(query.limit)) },
      pinnedRow: page.rows.find(({ bib }) => bib === Number(query.pinnedBib)) ?? null,
    };
  });
}

export function addAthleteSplitsRoute(api: InMemoryApi, athletes: AthleteSplits[]): void {
  api.addRoute<GetAthleteSplitsData, AthleteSplits>('GET', '/races/{race_id}/athletes/{bib}', ({ path }) => {
    const splits = athletes.find(({ row }) => row.bib === Number(path.bib));
    if (!splits) throw new ApiRefusal(404, 'athlete_not_found');
    return splits;
  });
}
