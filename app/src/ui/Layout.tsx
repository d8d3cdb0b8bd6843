import { mapValues } from '@flashcard/core/model/objects';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, spacing, useTheme, type Spacing } from './theme';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: ColumnProps) {
  return <View {...props} style={[gap && gapStyles[gap], isFlexible && layoutStyles.flexible, style]} />;
}

export function Row({ wraps, style, ...props }: ColumnProps & { wraps?: boolean }) {
  return <Column {...props} style={[layoutStyles.row, wraps && layoutStyles.wrap, style]} />;
}

/** Applies the interface's reading direction. A modal has its own root view, so it needs one too. */
export function DirectionalRoot({ style, ...props }: ViewProps) {
  const direction = useTheme().isRightToLeft ? 'rtl' : 'ltr';
  if (Platform.OS === 'web')
    return <View {...props} {...{ dir: direction }} style={[layoutStyles.flexible, style]} />;
  return <View {...props} style={[layoutStyles.flexible, { direction }, style]} />;
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  centeredColumn: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  /** The horizontal margin of a screen's content. */
  gutter: { paddingHorizontal: spacing.lg },
});
