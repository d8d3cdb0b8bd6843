import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme';

const MIN_ROW_WIDTH = 280;

/** True when the text is so large for the window that side-by-side content has to stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  return width / (fontScale * textScale) < MIN_ROW_WIDTH;
}
