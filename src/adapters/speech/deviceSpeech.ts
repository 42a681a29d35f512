import { setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';

import type { SpeechAdapter } from './types';

// Android does not parse a region tag such as en-US.
const LANGUAGE_CODE = 'en';

export function createSpeechAdapter(): SpeechAdapter {
  return {
    async speakText(text) {
      // expo-speech leaves the iOS audio session at its default, which is silent on a locked or muted phone.
      if (Platform.OS === 'ios') {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'mixWithOthers',
        });
      }
      speak(text, { language: LANGUAGE_CODE });
    },
  };
}
