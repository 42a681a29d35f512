import type { SpeechAdapter } from './types';

export function createSpeechAdapter(): SpeechAdapter {
  return {};
}
