import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechEngine } from '../services/speech';
import { configureAudioSession } from './audioSession';

/** A browser without voices never answers. Android answers once its engine has started, which can be slow. */
const VOICE_LIST_TIMEOUT_MS = Platform.OS === 'web' ? 1000 : 10_000;
const VOICE_LIST_RETRY_DELAY_MS = 300;
/** Apple's robotic and novelty voices ("Bells", "Zarvox") are no model of pronunciation. */
const NOVELTY_VOICE = /eloquence|speech\.synthesis\.voice/;

function waitFor(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function requestVoices(): Promise<Speech.Voice[]> {
  return Promise.race([Speech.getAvailableVoicesAsync(), waitFor(VOICE_LIST_TIMEOUT_MS).then(() => [])]);
}

function getVoiceRank(voice: Speech.Voice & { isDefault?: boolean }): number {
  if (NOVELTY_VOICE.test(voice.identifier)) return 2;
  return voice.isDefault || voice.quality === Speech.VoiceQuality.Enhanced ? 0 : 1;
}

export const speech: SpeechEngine = {
  async listVoices() {
    let voices = await requestVoices();
    if (voices.length === 0) {
      // Android returns an empty list while its engine starts.
      await waitFor(VOICE_LIST_RETRY_DELAY_MS);
      voices = await requestVoices();
    }
    return voices.sort((a, b) => getVoiceRank(a) - getVoiceRank(b));
  },

  async speak(text, voice, rate) {
    await configureAudioSession();
    await Speech.stop();
    Speech.speak(text, { voice: voice.identifier, language: voice.language, rate });
  },
};
