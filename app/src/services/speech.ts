import { findLanguage } from '@flashcard/core/model/languages';

export interface Voice {
  identifier: string;
  language: string;
}

export interface SpeechEngine {
  /** Preferred voices first. */
  listVoices(): Promise<Voice[]>;
  /** Interrupts whatever is being spoken. */
  speak(text: string, voice: Voice, rate: number): Promise<void>;
}

function hasTagPrefix(voice: Voice, prefix: string): boolean {
  return `${voice.language.replaceAll('_', '-')}-`.toLowerCase().startsWith(`${prefix.toLowerCase()}-`);
}

/** Never returns a voice of another language, which an engine would use silently. */
export function findVoice(voices: Voice[], languageTag: string): Voice | undefined {
  const language = findLanguage(languageTag);
  if (!language) return undefined;
  const prefixes = language.voiceTags ?? [language.tag];
  return prefixes.flatMap((prefix) => voices.find((voice) => hasTagPrefix(voice, prefix)) ?? [])[0];
}

/** The first reading in `phonetic` if it is kana, otherwise null. */
export function getKanaReading(phonetic: string): string | null {
  const firstReading = phonetic.split(/[/,、;]/)[0]?.trim() ?? '';
  return /^[ぁ-ゖァ-ヺー・\s]+$/.test(firstReading) ? firstReading : null;
}
