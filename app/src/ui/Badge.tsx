import { mapValues } from '@flashcard/core/model/objects';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { spacing, type Tone } from './theme';
import { createThemedStyles } from './themedStyles';

export function Badge({ label, tone = 'muted', icon }: { label: string; tone?: Tone; icon?: IconComponent }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="caption" color={tone} isBold>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  ...mapValues(tints, (backgroundColor) => ({ backgroundColor })),
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    maxWidth: '100%',
  },
}));
