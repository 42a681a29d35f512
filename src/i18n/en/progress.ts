export const progress = {
  period: 'Last 12 weeks',
  loadFailed: 'Couldn’t load your progress',
  empty: {
    title: 'Start your first run',
    message: 'Your weekly distance, pace and results will build up here.',
    startRun: 'Start run',
    importWorkout: 'Import a watch workout',
  },
  chart: {
    thisWeek: 'Distance this week',
    total: '12-week total',
    averagePace: 'Average pace',
    runCount_zero: 'No runs',
    runCount_one: '1 run',
    runCount_other: '{{count}} runs',
    faster: '{{seconds}} s faster than {{reference}}',
    slower: '{{seconds}} s slower than {{reference}}',
    same: 'Same as {{reference}}',
    lastWeek: 'last week',
    previousWeek: 'prior week',
    summary: 'Weekly distance and pace. You ran in {{count}} of the last 12 weeks. Your biggest week was {{distance}}.',
    emptySummary: 'Weekly distance and pace. No runs in the last 12 weeks.',
  },
  history: {
    title: 'History',
    importWorkout: 'Import workout',
    today: 'Today',
    yesterday: 'Yesterday',
    uploadStatuses: { waiting: 'Waiting to upload', refused: 'Not accepted' },
    showMore: 'Show earlier runs',
    pageFailed: 'Couldn’t load earlier runs',
  },
} as const;

export const progressErrors = {} as const;
