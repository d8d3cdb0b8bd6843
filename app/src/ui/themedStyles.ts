import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './theme';

/**
 * Returns a hook for a style sheet that depends on the theme. The sheet is built once per theme, which
 * matters in lists: inline style objects are processed again on every render.
 */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useThemedStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
