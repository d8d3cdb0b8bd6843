import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { usePreferences } from '../../services/appServices';
import { useTheme } from '../../ui/theme';
import { SyncProvider } from '../account/SyncProvider';
import { CompletionProvider } from '../completion/CompletionProvider';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { ProfileGate } from '../profile/ProfileGate';
import { useWaitingLookups } from '../translate/useWaitingLookups';
import { useProfileMaintenance } from './useProfileMaintenance';

function RootNavigator() {
  const [{ hasOnboarded }] = usePreferences();
  useProfileMaintenance();
  useWaitingLookups();
  // Onboarding is not a route, so a link that started the app is still followed afterwards.
  return hasOnboarded ? <Stack screenOptions={{ headerShown: false }} /> : <OnboardingScreen />;
}

export function RootLayout() {
  const { isDark, isRightToLeft, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } }}>
      <LocaleProvider direction={isRightToLeft ? 'rtl' : 'ltr'}>
        <ProfileGate>
          <SyncProvider>
            <CompletionProvider>
              <RootNavigator />
            </CompletionProvider>
          </SyncProvider>
        </ProfileGate>
      </LocaleProvider>
    </ThemeProvider>
  );
}
