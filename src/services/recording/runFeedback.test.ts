import { impactAsync, notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { buildProfile } from '../../../tests/builders';
import { createPhone, type Phone, RACE_TARGET } from '../../../tests/recordingEnvironment';
import { buildRaceProgress, collectFixes, moveRunner, startRun } from '../../../tests/runner';
import type { RaceProgress } from '../../api/generated';
import { usePreferenceStore } from '../../stores/preferenceStore';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const KM_1_PASSAGE = { passageTimesS: [0, 290], nextCheckpointOrder: 2 };
const FINISH_PASSAGE = { passageTimesS: [0, 290, 580, 870, 1160, 1452], nextCheckpointOrder: null, raceTimeS: 1452 };

let phone: Phone;

beforeEach(async () => {
  jest.clearAllMocks();
  usePreferenceStore.setState({ isSpeechEnabled: true });
  phone = await createPhone();
});

function listSpokenTexts() {
  return phone.adapters.speech.store.getState().spokenTexts;
}

async function receivePassage(passage: Partial<RaceProgress>) {
  await startRun(phone, RACE_TARGET);
  await moveRunner(phone, 5, 3);
  phone.server.raceProgress = buildRaceProgress(passage);
  await moveRunner(phone, 30, 3);
}

describe('speech', () => {
  test('announces each kilometer', async () => {
    await startRun(phone);

    await moveRunner(phone, 670, 3);

    expect(listSpokenTexts()).toEqual([
      '1 kilometer in 5 minutes 33 seconds.',
      '2 kilometers in 11 minutes 6 seconds. Last kilometer, 5 minutes 33 seconds.',
    ]);
  });

  test('skips the kilometers in a backlog of old fixes', async () => {
    await startRun(phone);
    await moveRunner(phone, 10, 3);

    for (const fix of collectFixes(phone, 800, 3)) await phone.adapters.location.deliverFixes([fix]);

    expect(listSpokenTexts()).toEqual([]);
  });

  test('announces miles to a runner who uses miles', async () => {
    await startRun(phone, { kind: 'free' }, buildProfile({ units: 'mi' }));

    await moveRunner(phone, 540, 3);

    expect(listSpokenTexts()).toEqual(['1 mile in 8 minutes 56 seconds.']);
  });

  test('announces the rank once for a passage', async () => {
    await receivePassage(KM_1_PASSAGE);

    expect(listSpokenTexts()).toEqual(['You are 11th of 42.']);
  });

  test('announces the finish time', async () => {
    await receivePassage(FINISH_PASSAGE);

    expect(listSpokenTexts()).toEqual(['You finished in 24 minutes 12 seconds.', 'You are 11th of 42.']);
  });

  test('repeats nothing after a relaunch', async () => {
    await receivePassage(KM_1_PASSAGE);
    await moveRunner(phone, 310, 3);

    await phone.relaunchApp(5);
    await moveRunner(phone, 30, 3);

    expect(listSpokenTexts()).toEqual([]);
  });

  test('is silent when the preference is off', async () => {
    usePreferenceStore.setState({ isSpeechEnabled: false });

    await receivePassage(FINISH_PASSAGE);

    expect(listSpokenTexts()).toEqual([]);
  });
});

describe('haptics', () => {
  test('a checkpoint gives a light impact', async () => {
    await receivePassage(KM_1_PASSAGE);

    expect(jest.mocked(impactAsync).mock.calls).toEqual([['light']]);
  });

  test('the finish passage gives a success signal', async () => {
    await receivePassage(FINISH_PASSAGE);

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
  });

  test('a GPS loss gives one warning', async () => {
    await startRun(phone);
    phone.adapters.location.store.setState({ gpsQuality: 'none' });

    await moveRunner(phone, 90, 3);

    expect(jest.mocked(notificationAsync).mock.calls).toEqual([['warning']]);
  });

  test('a locked phone vibrates instead', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    phone.adapters.location.store.setState({ isInForeground: false });

    await receivePassage(KM_1_PASSAGE);

    expect(vibrate).toHaveBeenCalledTimes(1);
  });
});
