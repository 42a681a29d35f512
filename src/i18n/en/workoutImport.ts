export const workoutImport = {
  title: 'Import workout',
  providers: { healthKit: 'Apple Health', healthConnect: 'Health Connect' },
  target: {
    label: 'Submit to',
    sheetSubtitle: 'Your races of the last {{count}} days',
    window: 'Window: {{window}}',
    closed: 'Closed',
    historyTitle: 'History only',
    historySubtitle: 'Counts toward your totals',
    noRaces: 'Register for a race and it appears here once its window opens.',
  },
  list: {
    title: 'From your watch',
    period: 'Last {{count}} days',
    distanceNote: 'Chipless measures distance along the GPS route, so it can differ from your watch.',
    noRouteTitle: 'Missing your routes?',
    noRouteMessage: 'Check that your watch saves routes to {{provider}} and that Chipless may read them.',
  },
  activities: {
    outdoorRun: 'Outdoor run',
    indoorRun: 'Indoor run',
    walk: 'Walk',
    hike: 'Hike',
    wheelchair: 'Wheelchair',
  },
  reasons: {
    noRoute: 'Workout has no route; cannot be submitted',
    outsideWindow: 'Started outside the race window',
    tooShort: '{{missingDistance}} short of the {{courseDistance}} race',
    alreadyImported: 'Already imported',
    alreadySubmitted: 'Already submitted to {{raceName}}',
  },
  route: {
    consentRequired: 'Tap to allow access to this route',
    notSharedTitle: 'Route not shared',
    notSharedMessage: 'Chipless needs the route to time a workout. Tap the workout to try again.',
  },
  virtualRaceNote: 'Your time at {{distance}} counts.',
  closedRaceNote: 'This race is closed, so the organizer will check your result.',
  submit: 'Submit to race',
  save: 'Save to history',
  imported: 'Workout imported',
  importFailed: 'Workout not imported',
  offline: 'Importing needs a connection.',
  checkAgain: 'Check again',
  openFailed: 'Couldn’t open {{provider}}',
  states: {
    empty: {
      title: 'No workouts found',
      message:
        'Runs and walks of the last {{count}} days appear here. If one is missing, sync your watch and check the permissions for Chipless in {{provider}}.',
      action: 'Open {{provider}}',
    },
    denied: {
      title: 'Allow access to workouts',
      message: 'Let Chipless read your exercise in {{provider}}. Only the workout you pick leaves this phone.',
      action: 'Open {{provider}}',
    },
    installRequired: {
      title: 'Get {{provider}}',
      message: 'Your watch shares workouts through {{provider}}. Install or update it, then come back.',
      action: 'Install or update',
    },
    unsupported: {
      title: 'Import isn’t available',
      message: 'This device doesn’t support {{provider}}. You can still record any run with Chipless.',
      action: 'Record a run',
    },
    failed: {
      title: 'Couldn’t read your workouts',
      message: '{{provider}} didn’t answer. Your workouts are safe there.',
    },
  },
} as const;

export const workoutImportErrors = {
  workout_has_no_route: 'Workout has no route; cannot be submitted.',
  workout_too_short: 'It is shorter than the race distance.',
} as const;
