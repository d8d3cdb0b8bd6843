import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { sizes, spacing, useTheme } from './theme';
import { useIsCompact } from './useIsCompact';

export interface ListRowProps {
  title: string;
  /** The language of a title that is not interface text. */
  titleLang?: string;
  subtitle?: string;
  subtitleLang?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleLang,
  subtitle,
  subtitleLang,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  onPress,
}: ListRowProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const content = (
    <>
      {leading}
      {icon && !isCompact && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Column isFlexible>
        <Text color={isDestructive ? 'danger' : 'text'} lang={titleLang} align="start">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="muted" lang={subtitleLang} align="start">
            {subtitle}
          </Text>
        )}
        {!!value && isCompact && <Text color="muted">{value}</Text>}
      </Column>
      {!!value && !isCompact && (
        <Text color="muted" align="end" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined
        ? onPress && <Icon icon={ChevronRight} color="muted" size={18} isDirectional />
        : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.pressed }]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.primaryButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // Keeps the keyboard focus ring inside a group that clips its rows.
    outlineOffset: -2,
  },
  value: { maxWidth: '50%' },
});
