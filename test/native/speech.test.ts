import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { speech } from '../../app/src/platform/speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const VOICE = { identifier: 'com.apple.voice.compact.en-US.Samantha', language: 'en-US', quality: 'Default' };

async function listVoices() {
  const voices = speech.listVoices();
  await jest.runAllTimersAsync();
  return voices;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

test('enhanced voices come first and novelty voices last', async () => {
  const noveltyVoice = { ...VOICE, identifier: 'com.apple.speech.synthesis.voice.Bells' };
  const enhancedVoice = { ...VOICE, quality: 'Enhanced' };
  Speech.getAvailableVoicesAsync.mockResolvedValue([noveltyVoice, VOICE, enhancedVoice]);
  expect(await listVoices()).toEqual([enhancedVoice, VOICE, noveltyVoice]);
});

test('an empty voice list is requested again', async () => {
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce([]).mockResolvedValue([VOICE]);
  expect(await listVoices()).toEqual([VOICE]);
});

test('an engine that takes seconds to start still yields its voices', async () => {
  Speech.getAvailableVoicesAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 5000, [VOICE])),
  );
  expect(await listVoices()).toEqual([VOICE]);
});

test('text is spoken with the chosen voice and rate', async () => {
  await speech.speak('ephemeral', VOICE, 0.75);
  expect(Speech.speak).toHaveBeenCalledWith('ephemeral', {
    voice: VOICE.identifier,
    language: 'en-US',
    rate: 0.75,
  });
});

test('only iOS gets an audio mode, which plays on silent', async () => {
  await speech.speak('ephemeral', VOICE, 1);
  const iosCalls = [[{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }]];
  expect(setAudioModeAsync.mock.calls).toEqual(Platform.OS === 'ios' ? iosCalls : []);
});
