import { ScreenErrorBoundary } from '../features/shell/ErrorBoundaries';

export { RootErrorBoundary as ErrorBoundary } from '../features/shell/ErrorBoundaries';
export { RootLayout as default } from '../features/shell/RootLayout';

export const unstable_settings = {
  // Puts the tabs under a screen opened from a link, so that Back leads to Home.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorBoundary,
};
