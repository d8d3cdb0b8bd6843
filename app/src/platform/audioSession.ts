/** Only iOS needs an audio mode for speech. On Android, setting one would switch the speakerphone on. */
export function configureAudioSession(): Promise<void> {
  return Promise.resolve();
}
