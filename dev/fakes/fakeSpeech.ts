import type { SpeechAdapter } from '../../src/adapters/speech/types';

export type FakeSpeechAdapter = SpeechAdapter;

export function createFakeSpeechAdapter(): FakeSpeechAdapter {
  return {};
}
