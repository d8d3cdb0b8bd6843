export interface TimeOfDay {
  hour: number;
  minute: number;
}

interface ReminderText {
  title: string;
  body: string;
  /** The name under which Android's settings list the reminder. */
  channelName: string;
}

interface ReminderStatus {
  /** `time` and `title` are null when no reminder is scheduled. */
  time: TimeOfDay | null;
  title: string | null;
  isPermitted: boolean;
}

/** One local notification a day. The operating system stores it, so it belongs to the device. */
export interface ReminderService {
  /** Never prompts. */
  getStatus(): Promise<ReminderStatus>;
  /** Prompts for permission if necessary and replaces any earlier reminder. */
  scheduleReminder(time: TimeOfDay, text: ReminderText): Promise<'scheduled' | 'permissionDenied'>;
  cancelReminder(): Promise<void>;
}
