import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { sizes, spacing, useTheme, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompact } from './useIsCompact';

interface NoticeProps {
  message: string;
  detail?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: ButtonProps;
}

/** An inline message about the state of the screen. */
export function Notice({ message, detail, tone = 'accent', icon = Info, action }: NoticeProps) {
  const { tints } = useTheme();
  const isCompact = useIsCompact();
  useAnnouncement(message);
  return (
    <Column gap="md" style={[styles.notice, { backgroundColor: tints[tone] }]}>
      <Row gap="md" role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite">
        {!isCompact && <Icon icon={icon} color={tone} />}
        <Column isFlexible>
          <Text isBold={!!detail}>{message}</Text>
          {!!detail && <Text variant="caption">{detail}</Text>}
        </Column>
      </Row>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { borderRadius: sizes.radius, padding: spacing.md } });
