import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { spacing, useTheme, type Tone } from './theme';

export function Badge({ label, tone = 'muted', icon }: { label: string; tone?: Tone; icon?: IconComponent }) {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="caption" color={tone} isBold>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: 2, maxWidth: '100%' },
});
