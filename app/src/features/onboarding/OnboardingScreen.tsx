import { AUTO_LANGUAGE } from '@flashcard/core/model/languages';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../services/appServices';
import { Button } from '../../ui/Button';
import { LanguageRow } from '../../ui/LanguagePicker';
import { Column } from '../../ui/Layout';
import { Page, ScrollArea } from '../../ui/Page';
import { RowGroup } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { SignInButton } from '../account/SignInButton';
import { useUpdateSettings } from '../settings/useUpdateSettings';
import { CardsIllustration } from './CardsIllustration';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [{ interfaceLang: nativeLang }, updatePreferences] = usePreferences();
  const [defaultSourceLang, setDefaultSourceLang] = useState(AUTO_LANGUAGE);
  const saveSettings = useUpdateSettings();
  const saveLanguages = () => saveSettings({ nativeLang, defaultSourceLang });

  async function finishOnboarding() {
    if (await saveLanguages()) updatePreferences({ hasOnboarded: true });
  }

  return (
    <Page>
      <ScrollArea>
        <Column gap="md" style={styles.introduction}>
          <CardsIllustration />
          <Text role="heading" aria-level={1} variant="title" isBold align="center">
            {t('onboarding.title')}
          </Text>
          <Text color="muted" align="center">
            {t('onboarding.message')}
          </Text>
        </Column>
        <RowGroup>
          <LanguageRow
            icon={MessageCircle}
            title={t('settings.nativeLanguage')}
            value={nativeLang}
            onChange={(interfaceLang) => updatePreferences({ interfaceLang })}
          />
          <LanguageRow
            icon={BookOpen}
            title={t('settings.studyLanguage')}
            allowsAuto
            value={defaultSourceLang}
            onChange={setDefaultSourceLang}
          />
        </RowGroup>
        <Column gap="sm">
          <Button label={t('onboarding.start')} onPress={finishOnboarding} />
          <SignInButton variant="secondary" onAccepted={saveLanguages} />
        </Column>
      </ScrollArea>
    </Page>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1, justifyContent: 'center' } });
