import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { proxy, useSnapshot } from 'valtio';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { layoutStyles, Row } from './Layout';
import { Text } from './Text';
import { createTheme, sizes, spacing, ThemeContext, useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';

const VISIBLE_MS = 8000;

interface SnackbarContent {
  message: string;
  actionLabel: string;
  onAction: () => void;
}

const snackbarStore = proxy<{ content: SnackbarContent | null }>({ content: null });
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideSnackbar(): void {
  clearTimeout(hideTimer);
  snackbarStore.content = null;
}

/** The snackbar outlives navigation: whichever `Screen` is focused shows it. */
export function showSnackbar(content: SnackbarContent): void {
  clearTimeout(hideTimer);
  snackbarStore.content = content;
  hideTimer = setTimeout(hideSnackbar, VISIBLE_MS);
}

export const Snackbar = memo(function Snackbar() {
  const { t } = useTranslation();
  const { content } = useSnapshot(snackbarStore);
  const theme = useTheme();
  const invertedTheme = createTheme({ ...theme, isDark: !theme.isDark });
  useAnnouncement(content?.message);

  function runAction() {
    hideSnackbar();
    content?.onAction();
  }

  return (
    <View aria-live="polite" style={[layoutStyles.centeredColumn, layoutStyles.gutter]}>
      {content && (
        <ThemeContext value={invertedTheme}>
          <Row wraps style={[styles.bar, { backgroundColor: invertedTheme.colors.panel }]}>
            <Text variant="caption" style={styles.message}>
              {content.message}
            </Text>
            <Button variant="plain" label={content.actionLabel} onPress={runAction} />
            <IconButton icon={X} color="muted" label={t('common.dismiss')} onPress={hideSnackbar} />
          </Row>
        </ThemeContext>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    borderRadius: sizes.radius,
    paddingStart: spacing.lg,
    marginVertical: spacing.sm,
    justifyContent: 'flex-end',
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: spacing.sm },
});
