export const recording = {
  service: { title: 'Chipless is timing your run', body: 'Location is used until you finish.' },
  notification: {
    channel: 'Run in progress',
    recording: 'Recording your run',
    paused: 'Run paused',
    gpsLost: 'GPS signal lost',
  },
  speech: {
    split: {
      km_one: '1 kilometer in {{time}}.',
      km_other: '{{count}} kilometers in {{time}}. Last kilometer, {{split}}.',
      mi_one: '1 mile in {{time}}.',
      mi_other: '{{count}} miles in {{time}}. Last mile, {{split}}.',
    },
    rank: 'You are {{position}} of {{athleteCount}}.',
    finish: 'You finished in {{time}}.',
  },
} as const;

export const recordingErrors = {
  consent_required: 'It started without your consent to location use. You can give consent in Profile.',
  end_before_start: 'It ends before it starts. Check your phone’s date and time.',
  finish_exists: 'You already have a finish time in this race.',
  not_registered: 'You’re not registered for this race.',
  outside_window: 'It started outside the race window.',
  race_closed: 'This race is closed.',
  result_decided: 'The organizer has set your result, so only they can change it.',
  run_does_not_finish: 'This run doesn’t reach the finish, so it can’t replace your finish time.',
  run_ended: 'This run was already finished, so the rest of it can’t be added.',
  run_in_another_race: 'This run already counts in another race.',
  run_incomplete: 'This run hasn’t finished uploading yet.',
  run_not_found: 'We couldn’t find that run. It may have been discarded.',
  start_in_future: 'Its start time is in the future. Check your phone’s date and time.',
  too_many_points: 'It has more than the {{limit, number}} GPS points that a run can hold.',
  track_expired: 'Its route was deleted after 90 days, so it can no longer be sent.',
} as const;
