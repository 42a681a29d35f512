import { createStore, type StoreApi } from 'zustand';

import type { SpeechAdapter } from '../../src/adapters/speech/types';

export interface FakeSpeechAdapter extends SpeechAdapter {
  store: StoreApi<{ spokenTexts: string[] }>;
}

export function createFakeSpeechAdapter(): FakeSpeechAdapter {
  const store = createStore<{ spokenTexts: string[] }>(() => ({ spokenTexts: [] }));
  return {
    store,
    speakText: async (text) => store.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text] })),
  };
}
