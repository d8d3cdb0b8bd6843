import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes, spacing, useTheme } from './theme';

/** A bordered surface with padded content. */
export function Panel({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[styles.panel, { backgroundColor: colors.panel, borderColor: colors.border }, style]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}

/** A bordered surface whose children are rows, with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Panel style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: sizes.radius, padding: spacing.lg, gap: spacing.md },
  group: { padding: 0, gap: 0, overflow: 'hidden' },
});
