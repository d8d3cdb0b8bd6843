/** Browsers have no audio session. */
export function configureAudioSession(): Promise<void> {
  return Promise.resolve();
}
