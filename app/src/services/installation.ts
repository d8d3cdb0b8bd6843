/** The upkeep of an installed web app. On a phone, the app store and the system do this work. */
export interface Installation {
  /** A valtio store. `isReady` becomes true when a newer version has been downloaded. */
  update: { isReady: boolean };
  /** Restarts the app in the downloaded version. */
  applyUpdate(): void;
  /** Asks the browser not to evict the app's data when storage runs low. */
  requestPersistentStorage(): void;
}
