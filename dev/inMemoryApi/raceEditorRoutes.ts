import type * as Api from '../../src/api/generated';
import type { InMemoryApi } from './inMemoryApi';

const PRESETS: Api.CategoryPreset[] = [
  {
    id: 'bySex',
    categories: [
      { name: 'Women', sex: 'F', minAge: 0, maxAge: 120 },
      { name: 'Men', sex: 'M', minAge: 0, maxAge: 120 },
      { name: 'Open', sex: 'any', minAge: 0, maxAge: 120 },
    ],
  },
];

/**
 * Edits `race` in place, so that the routes of addRaceRoutes see each change. Course geometry is server logic:
 * an upload copies the course of `uploadResult`, and the other course routes return the race unchanged.
 */
export function addRaceEditorRoutes(api: InMemoryApi, race: Api.RaceDetail, uploadResult: Api.RaceDetail): void {
  function updateRace(fields: Partial<Api.RaceDetail>): Api.RaceDetail {
    return Object.assign(race, fields);
  }

  function applyBasics({ body }: { body: Api.RaceBasics }): Api.RaceDetail {
    const { name, mode, date, startTime, endDate, endTime } = body;
    return updateRace({ name, mode, date, windowStart: `${date}T${startTime}Z`, windowEnd: `${endDate}T${endTime}Z` });
  }

  const { course, courseDistanceM, checkpoints } = uploadResult;
  api.addRoute<Api.CreateRaceData, Api.RaceDetail>('POST', '/races', applyBasics);
  api.addRoute<Api.UpdateRaceData, Api.RaceDetail>('PUT', '/races/{race_id}', applyBasics);
  api.addRoute<Api.UploadCourseData, Api.RaceDetail>('POST', '/races/{race_id}/gpx', () =>
    updateRace({ course, courseDistanceM, checkpoints }),
  );
  api.addRoute<Api.SetVirtualDistanceData, Api.RaceDetail>('PUT', '/races/{race_id}/distance', () => race);
  api.addRoute<Api.UpdateCheckpointData, Api.RaceDetail>(
    'PUT',
    '/races/{race_id}/checkpoints/{checkpoint_id}',
    () => race,
  );
  api.addRoute<Api.ListCategoryPresetsData, Api.CategoryPreset[]>('GET', '/category-presets', () => PRESETS);
  api.addRoute<Api.SetCategoriesData, Api.RaceDetail>('PUT', '/races/{race_id}/categories', ({ body }) =>
    updateRace({ categories: body.categories.map((band) => ({ ...band, id: band.name })) }),
  );
  api.addRoute<Api.SetRegistrationSettingsData, Api.RaceDetail>(
    'PUT',
    '/races/{race_id}/registration-settings',
    ({ body }) => updateRace(body),
  );
  api.addRoute<Api.PublishRaceData, Api.RaceDetail>('POST', '/races/{race_id}/publish', () =>
    updateRace({ status: 'open' }),
  );
}
