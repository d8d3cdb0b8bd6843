import { z } from 'zod';
import { limits } from './limits';
import { languageTagSchema } from './primitives';

export const SETTINGS_ID = 'settings';

export const settingsSchema = z.object({
  nativeLang: languageTagSchema,
  defaultSourceLang: languageTagSchema,
  newPerDay: z.int().min(0).max(limits.newPerDay),
  reviewsPerDay: z.int().min(0).max(limits.reviewsPerDay),
  speechRate: z.number().min(limits.minSpeechRate).max(limits.maxSpeechRate),
  autoSpeak: z.boolean(),
  scheduler: z.enum(['sm2', 'fsrs']),
});
export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  nativeLang: 'en',
  defaultSourceLang: 'auto',
  newPerDay: 20,
  reviewsPerDay: 200,
  speechRate: 1,
  autoSpeak: false,
  scheduler: 'sm2',
};
