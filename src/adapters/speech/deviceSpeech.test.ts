import { setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import { createSpeechAdapter } from './deviceSpeech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
// The engine never reports that it is done, as on Android after the activity was destroyed.
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('speaks with a bare language code, without waiting for the engine', async () => {
  await createSpeechAdapter().speakText('You are 11th of 42.');

  expect(speak).toHaveBeenCalledWith('You are 11th of 42.', { language: 'en' });
});

test('sets the audio session for a locked, muted phone on iOS only', async () => {
  await createSpeechAdapter().speakText('You are 11th of 42.');

  expect(jest.mocked(setAudioModeAsync).mock.calls.flat()).toEqual(
    Platform.select({
      ios: [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'mixWithOthers' }],
      android: [],
    }),
  );
});
