import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { Text, type TextProps } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';

export interface Size {
  width: number;
  height: number;
}

/** An SVG of the size that the layout gives it. It is mirrored in a right-to-left interface, so it holds no text. */
export function ChartCanvas({ style, children }: { style: ViewStyle; children: (size: Size) => ReactNode }) {
  const { isRightToLeft } = useTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View style={style} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size.width > 0 && (
        <View style={[StyleSheet.absoluteFill, isRightToLeft && styles.mirrored]}>
          <Svg width={size.width} height={size.height}>
            {children(size)}
          </Svg>
        </View>
      )}
    </View>
  );
}

/** Keeps its size under enlarged text, for which the chart's list of numbers serves. */
export function AxisLabel(props: TextProps) {
  return <Text variant="caption" color="muted" maxFontSizeMultiplier={1} {...props} />;
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
