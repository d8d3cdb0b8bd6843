import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { CSSProperties } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { sizes, spacing, typography, useTheme } from '../../ui/theme';
import { useIsCompact } from '../../ui/useIsCompact';
import type { DateRowProps } from './dateRowProps';

function toIsoDate(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function DateRow({ title, day, minDay, maxDay, onChange }: DateRowProps) {
  const { colors, isDark, textScale } = useTheme();
  const isCompact = useIsCompact();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingInline: spacing.sm,
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: sizes.radius,
    background: colors.panel,
    color: colors.text,
    colorScheme: isDark ? 'dark' : 'light',
    font: `${typography.body.fontSize * textScale}px system-ui, sans-serif`,
  };
  const input = (
    <input
      type="date"
      aria-label={title}
      value={day === null ? '' : toIsoDate(day)}
      min={toIsoDate(minDay)}
      max={toIsoDate(maxDay)}
      onChange={({ target }) => onChange(target.value === '' ? null : target.valueAsNumber / DAY_MS)}
      style={style}
    />
  );
  if (!isCompact) return <ListRow icon={CalendarDays} title={title} trailing={input} />;
  return (
    <>
      <ListRow title={title} />
      <View style={{ padding: spacing.sm, paddingTop: 0 }}>{input}</View>
    </>
  );
}
