import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { ReminderService, TimeOfDay } from '../../services/reminder';
import { showToast } from '../../ui/toast';

export function useReminder(service: ReminderService) {
  const { t } = useTranslation();
  const { data: status, refetch } = useQuery({ queryKey: ['reminder'], queryFn: () => service.getStatus() });
  const text = {
    title: t('reminder.notificationTitle'),
    body: t('reminder.notificationBody'),
    channelName: t('reminder.title'),
  };
  const { mutate: setTime, ...change } = useMutation({
    // A shared scope runs quick successive changes in order.
    scope: { id: 'reminder' },
    mutationFn: async (time: TimeOfDay | null) =>
      time ? service.scheduleReminder(time, text) : service.cancelReminder(),
    onError: () => showToast(t('errors.saveFailed'), 'error'),
    onSettled: () => refetch(),
  });

  // The learner may be returning from the system settings with a different permission.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refetch());
    return () => subscription.remove();
  }, [refetch]);

  // A scheduled notification keeps its text, so it is replaced after a change of language.
  const timeWithStaleText = status?.isPermitted && status.title !== text.title ? status.time : null;
  useEffect(() => {
    if (timeWithStaleText) setTime(timeWithStaleText);
  }, [timeWithStaleText, setTime]);

  const isRequested = !!status?.time || change.data === 'permissionDenied';
  return {
    /** Null when the reminder is off. */
    time: change.isPending ? change.variables : (status?.time ?? null),
    isBlocked: isRequested && status?.isPermitted === false,
    setTime,
  };
}
