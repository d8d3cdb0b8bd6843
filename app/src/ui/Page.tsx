import { useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, layoutStyles } from './Layout';
import { spacing, useTheme } from './theme';

/** A full-window surface that stays clear of the system bars and the keyboard. */
export function Page({ hasTabBar, children }: { hasTabBar?: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layoutStyles.flexible, { backgroundColor: colors.page }]}
    >
      <Column role="main" isFlexible style={padding}>
        {children}
      </Column>
    </KeyboardAvoidingView>
  );
}

/** Scrolls back to the top whenever `resetKey` changes. */
export function ScrollArea({ children, resetKey }: { children: ReactNode; resetKey?: string }) {
  const ref = useRef<ScrollView>(null);
  useEffect(() => {
    if (resetKey !== undefined) ref.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      // In a browser, content without controls can be scrolled from the keyboard only if it takes focus.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      contentContainerStyle={[layoutStyles.centeredColumn, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
