import type { Page } from '@playwright/test';

interface SpokenUtterance {
  text: string;
  voice: string;
  rate: number;
}

declare global {
  interface Window {
    spokenUtterances: SpokenUtterance[];
  }
}

/** Headless Chromium has no voices. This replaces its speech engine with one that records utterances. */
export function installFakeSpeech(page: Page, voiceLanguages: string[]) {
  return page.addInitScript((languages) => {
    const voices = languages.map((lang) => ({ lang, name: lang, voiceURI: lang }));
    window.spokenUtterances = [];
    Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { writable: true });
    Object.assign(speechSynthesis, {
      getVoices: () => voices,
      speak: ({ text, voice, rate }: SpeechSynthesisUtterance) =>
        window.spokenUtterances.push({ text, voice: voice?.lang ?? '', rate }),
    });
  }, voiceLanguages);
}

export function getSpokenUtterances(page: Page) {
  return page.evaluate(() => window.spokenUtterances);
}
