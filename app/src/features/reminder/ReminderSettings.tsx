import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useServices } from '../../services/appServices';
import type { ReminderService, TimeOfDay } from '../../services/reminder';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { TimeRow } from './TimeRow';
import { useReminder } from './useReminder';

const DEFAULT_TIME: TimeOfDay = { hour: 19, minute: 0 };

function ReminderSection({ service }: { service: ReminderService }) {
  const { t } = useTranslation();
  const { time, isBlocked, setTime } = useReminder(service);
  return (
    <Section title={t('reminder.title')}>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('reminder.remindMe')}
          value={!!time}
          onChange={(isOn) => setTime(isOn ? DEFAULT_TIME : null)}
        />
        {time && <TimeRow time={time} onChange={setTime} />}
      </RowGroup>
      {isBlocked && (
        <Notice
          tone="warning"
          icon={BellOff}
          message={t('reminder.blocked')}
          detail={t('reminder.blockedDetail')}
          action={{ label: t('reminder.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Section>
  );
}

/** Renders nothing on a platform without local notifications. */
export function ReminderSettings() {
  const { reminder } = useServices();
  return reminder && <ReminderSection service={reminder} />;
}
