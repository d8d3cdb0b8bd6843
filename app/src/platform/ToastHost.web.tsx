import { Toaster } from 'burnt/web';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../ui/theme';

export function ToastHost() {
  const { t } = useTranslation();
  const { isDark, textScale } = useTheme();
  return (
    <Toaster
      position="top-center"
      theme={isDark ? 'dark' : 'light'}
      containerAriaLabel={t('common.notifications')}
      // A toast lies over the header, whose buttons must stay usable.
      toastOptions={{ style: { fontSize: 15 * textScale, pointerEvents: 'none' } }}
    />
  );
}
