export { RootLayout as default } from '../features/shell/RootLayout';

// Puts the tabs under a screen opened from a link, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
