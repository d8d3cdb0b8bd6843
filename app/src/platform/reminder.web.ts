import type { ReminderService } from '../services/reminder';

/** Browsers cannot schedule a local notification. */
export const reminder: ReminderService | null = null;
