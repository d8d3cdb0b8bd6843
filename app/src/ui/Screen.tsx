import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { goBack } from './goBack';
import { IconButton } from './IconButton';
import { Column, layoutStyles, Row } from './Layout';
import { Page, ScrollArea } from './Page';
import { Divider } from './Panel';
import { Snackbar } from './Snackbar';
import { Text } from './Text';
import { sizes, spacing } from './theme';

/** The header does not scroll, so its title grows less than the content does. */
const MAX_TITLE_SCALE = 1.25;

interface ScreenProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays at the bottom, above the keyboard. It holds the screen's primary action. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a virtualised list. It gets no padding. */
  hasOwnScroll?: boolean;
  /** The content scrolls back to the top when this changes. */
  scrollResetKey?: string;
  children: ReactNode;
}

export function Screen({
  title,
  isTab,
  actions,
  footer,
  hasOwnScroll,
  scrollResetKey,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  // The web tab navigator keeps inactive tabs in the document, where the Tab key would reach them.
  const isHidden = Platform.OS === 'web' && isTab && !isFocused;
  return (
    <Column isFlexible style={isHidden && styles.hidden}>
      <Page hasTabBar={isTab}>
        <Row gap="xs" style={[layoutStyles.centeredColumn, styles.header, isTab && styles.tabHeader]}>
          {!isTab && <IconButton icon={ArrowLeft} isDirectional label={t('common.back')} onPress={goBack} />}
          <Text
            role="heading"
            aria-level={1}
            variant={isTab ? 'title' : 'large'}
            isBold
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={layoutStyles.flexible}
          >
            {title}
          </Text>
          {actions}
        </Row>
        {hasOwnScroll ? (
          <Column isFlexible style={layoutStyles.centeredColumn}>
            {children}
          </Column>
        ) : (
          <ScrollArea resetKey={scrollResetKey}>{children}</ScrollArea>
        )}
        {isFocused && <Snackbar />}
        {!!footer && <Divider />}
        {!!footer && (
          <Column gap="sm" style={[layoutStyles.centeredColumn, styles.footer]}>
            {footer}
          </Column>
        )}
      </Page>
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  header: { minHeight: sizes.primaryButton, padding: spacing.xs },
  tabHeader: {
    minHeight: sizes.gradeButton,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingTop: spacing.md,
  },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
