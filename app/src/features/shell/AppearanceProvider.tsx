import { isRightToLeftLanguage } from '@flashcard/core/model/languages';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { setInterfaceLanguage } from '../../i18n/createI18n';
import { usePreferences, useServices } from '../../services/appServices';
import { DirectionalRoot } from '../../ui/Layout';
import { createTheme, ThemeContext } from '../../ui/theme';

/** Applies the colour scheme, text size, interface language and reading direction. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const { applyAppearance, ToastHost } = useServices();
  const [{ colorScheme, textScale, interfaceLang }] = usePreferences();
  const [hasLanguage, setHasLanguage] = useState(false);
  const systemScheme = useColorScheme();

  const { language } = i18n;
  const isDark = (colorScheme === 'system' ? systemScheme : colorScheme) === 'dark';
  const theme = useMemo(
    () => createTheme({ isDark, textScale, isRightToLeft: isRightToLeftLanguage(language) }),
    [isDark, textScale, language],
  );

  useEffect(() => {
    void setInterfaceLanguage(i18n, interfaceLang).finally(() => setHasLanguage(true));
  }, [i18n, interfaceLang]);
  useEffect(
    () => applyAppearance({ theme, colorScheme, language }),
    [applyAppearance, theme, colorScheme, language],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <DirectionalRoot style={{ backgroundColor: theme.colors.page }}>
        {hasLanguage && children}
      </DirectionalRoot>
      <ToastHost />
    </ThemeContext>
  );
}
