import * as Haptics from 'expo-haptics';
import type { AppServices } from '../services/appServices';

const effects = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const playHaptic: AppServices['playHaptic'] = (type) => {
  // A device without a vibration motor rejects.
  effects[type]().catch(() => undefined);
};
