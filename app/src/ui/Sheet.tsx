import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, DirectionalRoot, layoutStyles, Row } from './Layout';
import { ScrollArea } from './Page';
import { Text } from './Text';
import { spacing, useTheme } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** For a virtualised list: the sheet takes the full height and adds no padding. */
  hasOwnScroll?: boolean;
  /** Keeps a stray tap outside the sheet from discarding typed text. */
  ignoresBackdrop?: boolean;
  isVisible?: boolean;
  /** iOS only: called once the sheet has gone after `isVisible` became false. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasOwnScroll,
  ignoresBackdrop,
  isVisible = true,
  onDismiss,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetStyle = {
    backgroundColor: colors.page,
    borderColor: colors.border,
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <DirectionalRoot style={{ backgroundColor: colors.backdrop }}>
        <KeyboardAvoidingView behavior="padding" style={styles.container}>
          <Column
            onAccessibilityEscape={onClose}
            isFlexible={hasOwnScroll}
            style={[layoutStyles.centeredColumn, styles.sheet, sheetStyle]}
          >
            <Row style={styles.header}>
              <Text
                role="heading"
                aria-level={1}
                variant="large"
                isBold
                maxFontSizeMultiplier={1.25}
                style={layoutStyles.flexible}
              >
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            {hasOwnScroll ? children : <ScrollArea>{children}</ScrollArea>}
          </Column>
          {!ignoresBackdrop && (
            <Pressable
              aria-hidden
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              style={StyleSheet.absoluteFill}
            />
          )}
        </KeyboardAvoidingView>
      </DirectionalRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, zIndex: 1, borderTopLeftRadius: 20, borderTopRightRadius: 20, borderTopWidth: 1 },
  header: {
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
