import { auth, authErrors } from './auth';
import { challenges, challengesErrors } from './challenges';
import { common, commonErrors } from './common';
import { organizer, organizerErrors } from './organizer';
import { profile } from './profile';
import { progress } from './progress';
import { publicPage } from './publicPage';
import { raceEditor, raceEditorErrors } from './raceEditor';
import { races, racesErrors } from './races';
import { ranking, rankingErrors } from './ranking';
import { recording, recordingErrors } from './recording';
import { run } from './run';
import { summary } from './summary';
import { workoutImport, workoutImportErrors } from './workoutImport';

export const en = {
  common,
  auth,
  challenges,
  organizer,
  profile,
  progress,
  publicPage,
  raceEditor,
  races,
  ranking,
  recording,
  run,
  summary,
  workoutImport,
  // Keyed by the server's error code. Placeholders are filled from the error's details.
  errors: {
    ...commonErrors,
    ...authErrors,
    ...challengesErrors,
    ...organizerErrors,
    ...raceEditorErrors,
    ...racesErrors,
    ...rankingErrors,
    ...recordingErrors,
    ...workoutImportErrors,
  },
} as const;
