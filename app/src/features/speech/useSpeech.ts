import { resolveSourceLanguage } from '@flashcard/core/model/detectLanguage';
import { AUTO_LANGUAGE } from '@flashcard/core/model/languages';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/appServices';
import { findVoice, getKanaReading } from '../../services/speech';
import { showToast } from '../../ui/toast';
import { useProfile } from '../profile/profileContext';

const VOICE_LIST_STALE_MS = 10_000;

export interface Utterance {
  text: string;
  lang: string;
  phonetic?: string;
}

export function useSpeech() {
  const { t } = useTranslation();
  const { speech } = useServices();
  const { settings } = useProfile();
  const queryClient = useQueryClient();

  async function resolveVoice({ text, lang, phonetic = '' }: Utterance) {
    // A kana reading is spoken in place of its kanji, which an engine may misread. IPA and pinyin never are.
    const spokenText = (['ja', AUTO_LANGUAGE].includes(lang) && getKanaReading(phonetic)) || text;
    const language = resolveSourceLanguage(spokenText, lang, [settings.defaultSourceLang]);
    const voices = await queryClient.ensureQueryData({
      queryKey: ['voices'],
      queryFn: () => speech.listVoices(),
      staleTime: VOICE_LIST_STALE_MS,
      revalidateIfStale: true,
    });
    return { spokenText, language, voice: findVoice(voices, language) };
  }

  async function hasVoice(utterance: Utterance): Promise<boolean> {
    return (await resolveVoice(utterance)).voice !== undefined;
  }

  /** Automatic read-aloud stays silent about a missing voice, which it would otherwise report on every card. */
  async function speakText(utterance: Utterance, { isAutomatic = false } = {}): Promise<void> {
    const { spokenText, language, voice } = await resolveVoice(utterance);
    if (voice) await speech.speak(spokenText, voice, settings.speechRate);
    else if (!isAutomatic)
      showToast(t(language === AUTO_LANGUAGE ? 'speech.unknownLanguage' : 'speech.noVoice'), 'error');
  }

  return { speakText, hasVoice };
}
