import { setAudioModeAsync } from 'expo-audio';

/** Without this, an iPhone on silent speaks nothing and speech stops the learner's music. */
export function configureAudioSession(): Promise<void> {
  return setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
}
