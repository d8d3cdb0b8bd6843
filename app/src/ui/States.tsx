import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { spacing, useTheme, type Tone } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const { tints } = useTheme();
  return (
    <Column gap="lg" style={styles.state}>
      <View style={[styles.circle, { backgroundColor: tints[tone] }]}>
        <Icon icon={icon} color={tone} size={32} />
      </View>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="large" isBold align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="muted" align="center">
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={useTheme().colors.accent}
      style={styles.state}
    />
  );
}

interface QueryLike {
  isError: boolean;
  refetch: () => unknown;
}

/** Stands in for the content of a query that has no data: a spinner, or an error with Retry. */
export function QueryFallback({ query }: { query: QueryLike }) {
  const { t } = useTranslation();
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState icon={TriangleAlert} tone="danger" title={t('errors.loadFailed')}>
      <Button variant="secondary" label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
  circle: {
    alignSelf: 'center',
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
