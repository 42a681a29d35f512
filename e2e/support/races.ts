import { addHours, max, subHours } from 'date-fns';

import * as api from '../../src/api/generated';
import { buildGpx, buildStreetLoop } from './courses';
import type { TestUser } from './fixtures';

// Long enough for a marathon that ends now to have started inside the window.
const DEFAULT_WINDOW_ELAPSED_HOURS = 6;
const DEFAULT_WINDOW_REMAINING_HOURS = 2;

export interface TestRaceOptions {
  name?: string;
  /** A virtual race gets a distance and no course file. */
  mode?: api.RaceMode;
  /** The total over all laps. */
  distanceM?: number;
  lapCount?: number;
  /** The default window is open now. */
  windowStart?: Date;
  /** Must be in the future. Defaults to two hours after `windowStart` or now, whichever is later. */
  windowEnd?: Date;
  athleteLimit?: number;
  isListed?: boolean;
  categories?: api.CategoryBand[];
}

function buildBasics({ name = 'Canal Bridge 5K', mode = 'live', ...options }: TestRaceOptions): api.RaceBasics {
  const now = new Date();
  const windowStart = options.windowStart ?? subHours(now, DEFAULT_WINDOW_ELAPSED_HOURS);
  const windowEnd = options.windowEnd ?? addHours(max([windowStart, now]), DEFAULT_WINDOW_REMAINING_HOURS);
  const [date = '', startTime = ''] = windowStart.toISOString().split(/[T.]/);
  const [endDate = '', endTime = ''] = windowEnd.toISOString().split(/[T.]/);
  return { name, mode, date, startTime, endDate, endTime, timeZone: 'UTC' };
}

/** Creates a draft that has no course yet. */
export async function createEmptyDraft({ client }: TestUser, options: TestRaceOptions = {}): Promise<api.RaceDetail> {
  const { data } = await api.createRace({ client, body: buildBasics(options) });
  return data;
}

/** Creates a draft with a course. */
export async function createDraftRace(organizer: TestUser, options: TestRaceOptions = {}): Promise<api.RaceDetail> {
  const { distanceM = 5000, lapCount = 1, athleteLimit = 50, isListed = true, categories } = options;
  const draft = await createEmptyDraft(organizer, options);
  const request = { client: organizer.client, path: { race_id: draft.id } };
  if (draft.mode === 'virtual') {
    await api.setVirtualDistance({ ...request, body: { courseDistanceM: distanceM } });
  } else {
    const file = new File([buildGpx(buildStreetLoop(distanceM / lapCount))], 'old-town-loop.gpx');
    await api.uploadCourse({ ...request, body: { file } });
    await api.setLapCount({ ...request, body: { lapCount } });
  }
  if (categories) await api.setCategories({ ...request, body: { categories } });
  const { data } = await api.setRegistrationSettings({ ...request, body: { athleteLimit, isListed } });
  return data;
}

/** By default: a listed live 5 km loop for 50 athletes, whose window is open now. */
export async function createPublishedRace(organizer: TestUser, options: TestRaceOptions = {}): Promise<api.RaceDetail> {
  const draft = await createDraftRace(organizer, options);
  const { data } = await api.publishRace({ client: organizer.client, path: { race_id: draft.id } });
  return data;
}
