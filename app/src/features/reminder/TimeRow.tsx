import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { TimeOfDay } from '../../services/reminder';
import { ListRow } from '../../ui/ListRow';

/** iOS embeds its compact picker in the row; Android opens a dialog. */
export function TimeRow({ time, onChange }: { time: TimeOfDay; onChange: (time: TimeOfDay) => void }) {
  const { t, i18n } = useTranslation();
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;
  const title = t('reminder.time');
  const pickerProps = {
    mode: 'time',
    // Any date without a clock change will do.
    value: new Date(2020, 0, 15, time.hour, time.minute),
    onValueChange: (_: unknown, date: Date) => onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <ListRow
        icon={Clock}
        title={title}
        trailing={<DateTimePicker {...pickerProps} display="compact" accessibilityLabel={title} />}
      />
    );
  }
  return (
    <ListRow
      icon={Clock}
      title={title}
      value={pickerProps.value.toLocaleTimeString(i18n.language, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle: is24Hour ? 'h23' : 'h12',
      })}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour })}
    />
  );
}
