import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { ReminderService } from '../services/reminder';

const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL_ID = 'daily-reminder';

const timeSchema = z.object({ hour: z.int(), minute: z.int() });
/** Android reports a daily trigger as it was given; iOS reports it as a calendar trigger. */
const triggerTimeSchema = z.union([
  timeSchema,
  z.object({ dateComponents: timeSchema }).transform((trigger) => trigger.dateComponents),
]);

/** Unlike `granted`, `status` also reflects Android's switch for all of the app's notifications. */
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export const reminder: ReminderService | null = {
  async getStatus() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const request = requests.find(({ identifier }) => identifier === NOTIFICATION_ID);
    return {
      time: request ? triggerTimeSchema.parse(request.trigger) : null,
      title: request?.content.title ?? null,
      isPermitted: isGranted(await Notifications.getPermissionsAsync()) && !(await isChannelBlocked()),
    };
  },

  async scheduleReminder({ hour, minute }, { title, body, channelName }) {
    // Android 13 shows the permission prompt only after the app has created a channel.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    if (!isGranted(permission)) return 'permissionDenied';
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
        channelId: CHANNEL_ID,
      },
    });
    return 'scheduled';
  },

  cancelReminder: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),
};
