import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'auto' | 'light' | 'dark';

interface Preferences {
  theme: ThemePreference;
  isSpeechEnabled: boolean;
}

const DEFAULT_PREFERENCES: Preferences = { theme: 'auto', isSpeechEnabled: true };

/** Settings of this phone, for any account. Change them with `usePreferenceStore.setState`. */
export const usePreferenceStore = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
