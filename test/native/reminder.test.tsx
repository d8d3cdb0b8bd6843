import { beforeEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { I18nextProvider } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { ReminderSettings } from '../../app/src/features/reminder/ReminderSettings';
import { createI18n } from '../../app/src/i18n/createI18n';
import { reminder } from '../../app/src/platform/reminder';
import { ServicesContext } from '../../app/src/services/appServices';

/** The operating system's state, in the shapes that expo-notifications' Swift and Kotlin sources return. */
let mockSystem;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: async () => ({ status: mockSystem.permission }),
  requestPermissionsAsync: jest.fn(async () => {
    if (mockSystem.permission === 'undetermined') mockSystem.permission = mockSystem.promptResult;
    return { status: mockSystem.permission };
  }),
  setNotificationChannelAsync: jest.fn(async (id, channel) => (mockSystem.channels[id] ??= channel)),
  getNotificationChannelAsync: async (id) => mockSystem.channels[id] ?? null,
  async scheduleNotificationAsync(request) {
    const { hour, minute } = request.trigger;
    const iosTrigger = { type: 'calendar', repeats: true, dateComponents: { hour, minute } };
    mockSystem.requests[request.identifier] =
      mockSystem.os === 'ios' ? { ...request, trigger: iosTrigger } : request;
  },
  cancelScheduledNotificationAsync: async (id) => void Reflect.deleteProperty(mockSystem.requests, id),
  getAllScheduledNotificationsAsync: async () => Object.values(mockSystem.requests),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MORNING = { hour: 7, minute: 30 };
const TEXT = { title: 'Time for your words', body: '', channelName: '' };

async function renderSettings() {
  const options = { gcTime: Infinity, retry: false };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });
  render(
    <ServicesContext value={{ reminder }}>
      <I18nextProvider i18n={createI18n()}>
        <QueryClientProvider client={queryClient}>
          <ReminderSettings />
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesContext>,
  );
  await flushUpdates();
}

function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

function setSwitch(isOn) {
  fireEvent(screen.getByLabelText('Remind me to study'), 'valueChange', isOn);
  return flushUpdates();
}

function pickTime(date) {
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, date);
  } else {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
    fireEvent.press(screen.getByRole('button', { name: /^Time/ }));
  }
  return flushUpdates();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockSystem = {
    os: Platform.OS,
    permission: 'undetermined',
    promptResult: 'granted',
    channels: {},
    requests: {},
  };
});

test('showing the setting does not ask for permission', async () => {
  await renderSettings();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('switching on schedules a reminder at 19:00', async () => {
  await renderSettings();
  await setSwitch(true);
  expect(await reminder.getStatus()).toEqual({
    time: { hour: 19, minute: 0 },
    title: TEXT.title,
    isPermitted: true,
  });
  expect(screen.getByText('Time')).toBeOnTheScreen();
});

test('switching off cancels the reminder', async () => {
  await reminder.scheduleReminder(MORNING, TEXT);
  await renderSettings();
  await setSwitch(false);
  expect(mockSystem.requests).toEqual({});
});

test('a refusal leaves the reminder off and links to the system settings', async () => {
  mockSystem.promptResult = 'denied';
  await renderSettings();
  await setSwitch(true);
  fireEvent.press(screen.getByRole('button', { name: 'Open phone settings' }));
  expect(screen.queryByText('Time')).toBeNull();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a permission that was revoked later is explained', async () => {
  await reminder.scheduleReminder(MORNING, TEXT);
  mockSystem.permission = 'denied';
  await renderSettings();
  expect(screen.getByText('Notifications are turned off')).toBeOnTheScreen();
});

test('a reminder in another language is replaced at the same time of day', async () => {
  await reminder.scheduleReminder(MORNING, { ...TEXT, title: 'Zeit für deine Wörter' });
  await renderSettings();
  await flushUpdates();
  expect(await reminder.getStatus()).toMatchObject({ time: MORNING, title: TEXT.title });
});

test('picking a time replaces the reminder', async () => {
  await renderSettings();
  await setSwitch(true);
  await pickTime(new Date(2020, 0, 15, MORNING.hour, MORNING.minute));
  expect((await reminder.getStatus()).time).toEqual(MORNING);
  expect(Object.keys(mockSystem.requests)).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test('the channel is created before the permission prompt', async () => {
    await reminder.scheduleReminder(MORNING, TEXT);
    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('a blocked channel counts as a missing permission', async () => {
    await reminder.scheduleReminder(MORNING, TEXT);
    mockSystem.channels['daily-reminder'].importance = Notifications.AndroidImportance.NONE;
    expect((await reminder.getStatus()).isPermitted).toBe(false);
  });
}
