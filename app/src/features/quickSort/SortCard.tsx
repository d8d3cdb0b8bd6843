import { getCardLanguages, type Card } from '@flashcard/core/model/card';
import type { Wordbook } from '@flashcard/core/model/wordbook';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Divider, Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { Term } from '../study/Term';

export function SortCard({ card, wordbook }: { card: Card; wordbook: Wordbook }) {
  const { t } = useTranslation();
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const { sourceLang, targetLang } = getCardLanguages(card, wordbook);
  const utterance = { text: card.term, phonetic: card.phonetic, lang: sourceLang };
  useAnnouncement(card.term);
  return (
    <Panel style={styles.panel}>
      <View aria-live="polite">
        <Term prompt={{ card, sourceLang, utterance }} />
      </View>
      {revealedId === card.id ? (
        <>
          {!!card.phonetic && (
            <Text color="muted" align="center" lang={sourceLang}>
              {card.phonetic}
            </Text>
          )}
          <Divider />
          <Text variant="large" align="center" lang={targetLang}>
            {card.meaning}
          </Text>
        </>
      ) : (
        !!card.meaning && (
          <Button
            variant="plain"
            icon={Eye}
            label={t('quickSort.showMeaning')}
            onPress={() => setRevealedId(card.id)}
          />
        )
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { flexGrow: 1, paddingTop: spacing.xxl * 2 } });
