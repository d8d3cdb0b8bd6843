import { router } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import FileInput from 'lucide-react-native/icons/file-input';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Repeat from 'lucide-react-native/icons/repeat';
import Share from 'lucide-react-native/icons/share';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { usePreferences } from '../../services/appServices';
import { LanguageRow } from '../../ui/LanguagePicker';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SelectRow } from '../../ui/SelectRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { AccountSection } from '../account/AccountSection';
import { useSettings } from '../profile/profileContext';
import { ReminderSettings } from '../reminder/ReminderSettings';
import { LimitRow } from './LimitRow';
import { useUpdateSettings } from './useUpdateSettings';

const SPEECH_RATES = [0.5, 0.75, 0.9, 1, 1.25, 1.5];
const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5, 2];
const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const settings = useSettings();
  const saveSettings = useUpdateSettings();
  const [preferences, updatePreferences] = usePreferences();
  const toPercentOptions = (values: number[]) =>
    values.map((value) => ({ value, label: formatPercent(value) }));

  return (
    <Screen isTab title={t('settings.title')}>
      <AccountSection />
      <Section title={t('settings.languages')}>
        <RowGroup>
          <LanguageRow
            icon={MessageCircle}
            title={t('settings.nativeLanguage')}
            value={settings.nativeLang}
            onChange={(nativeLang) => saveSettings({ nativeLang })}
          />
          <LanguageRow
            icon={BookOpen}
            title={t('settings.studyLanguage')}
            allowsAuto
            value={settings.defaultSourceLang}
            onChange={(defaultSourceLang) => saveSettings({ defaultSourceLang })}
          />
        </RowGroup>
      </Section>
      <Section title={t('study.title')}>
        <RowGroup>
          <LimitRow icon={SquarePlus} name="newPerDay" />
          <LimitRow icon={Repeat} name="reviewsPerDay" />
          <SwitchRow
            icon={Brain}
            title={t('settings.memoryModel')}
            subtitle={t('settings.memoryModelHint')}
            value={settings.scheduler === 'fsrs'}
            onChange={(isOn) => saveSettings({ scheduler: isOn ? 'fsrs' : 'sm2' })}
          />
        </RowGroup>
      </Section>
      <ReminderSettings />
      <Section title={t('settings.sound')}>
        <RowGroup>
          <SelectRow
            icon={Gauge}
            title={t('settings.speechRate')}
            options={toPercentOptions(SPEECH_RATES)}
            value={settings.speechRate}
            onChange={(speechRate) => saveSettings({ speechRate })}
          />
          <SwitchRow
            icon={Volume2}
            title={t('settings.autoSpeak')}
            value={settings.autoSpeak}
            onChange={(autoSpeak) => saveSettings({ autoSpeak })}
          />
          <SwitchRow
            icon={Vibrate}
            title={t('settings.haptics')}
            value={preferences.hasHaptics}
            onChange={(hasHaptics) => updatePreferences({ hasHaptics })}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.appearance')}>
        <RowGroup>
          <SelectRow
            icon={SunMoon}
            title={t('settings.theme')}
            options={COLOR_SCHEMES.map((value) => ({ value, label: t(`settings.${value}Theme`) }))}
            value={preferences.colorScheme}
            onChange={(colorScheme) => updatePreferences({ colorScheme })}
          />
          <SelectRow
            icon={ALargeSmall}
            title={t('settings.textSize')}
            options={toPercentOptions(TEXT_SCALES)}
            value={preferences.textScale}
            onChange={(textScale) => updatePreferences({ textScale })}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.words')}>
        <RowGroup>
          <ListRow icon={Tag} title={t('tags.title')} onPress={() => router.push('/tags')} />
          <ListRow icon={FileInput} title={t('start.import')} onPress={() => router.push('/import')} />
          <ListRow icon={Share} title={t('settings.export')} onPress={() => router.push('/export')} />
          <ListRow icon={Trash} title={t('trash.title')} onPress={() => router.push('/deleted')} />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow icon={Heart} title={t('credits.title')} onPress={() => router.push('/credits')} />
      </RowGroup>
    </Screen>
  );
}
