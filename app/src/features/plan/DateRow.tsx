import { DAY_MS } from '@flashcard/core/schedule/studyDay';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useTheme } from '../../ui/theme';
import type { DateRowProps } from './dateRowProps';

/** Noon exists on every local date, whereas a clock change can skip midnight. */
function toLocalNoon(day: number): Date {
  const date = new Date(day * DAY_MS);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

function toDay(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Android opens its date dialog. iOS shows its calendar in a sheet, because its compact picker cannot be empty. */
export function DateRow({ title, day, minDay, maxDay, onChange }: DateRowProps) {
  const { t, i18n } = useTranslation();
  const { formatStudyDay } = useFormatters();
  const { colors, isDark } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const shownDay = day ?? minDay;
  const pickerProps = {
    mode: 'date',
    value: toLocalNoon(shownDay),
    minimumDate: toLocalNoon(minDay),
    maximumDate: toLocalNoon(maxDay),
    onValueChange: (_: unknown, date: Date) => onChange(toDay(date)),
  } as const;

  function openPicker() {
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsSheetOpen(true);
  }

  function confirmDay() {
    onChange(shownDay);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={CalendarDays}
        title={title}
        value={day === null ? t('plan.chooseDate') : formatStudyDay(day)}
        onPress={openPicker}
      />
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <DateTimePicker
            {...pickerProps}
            display="inline"
            locale={i18n.language}
            accentColor={colors.accent}
            themeVariant={isDark ? 'dark' : 'light'}
            style={{ alignSelf: 'center' }}
          />
          <Button label={t('common.done')} onPress={confirmDay} />
        </Sheet>
      )}
    </>
  );
}
