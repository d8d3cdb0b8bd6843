import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3 } });
