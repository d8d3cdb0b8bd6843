import type { Card } from '@flashcard/core/model/card';
import type { Wordbook } from '@flashcard/core/model/wordbook';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Divider, Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsCompact } from '../../ui/useIsCompact';

const MAX_DISPLAY_TERM_LENGTH = 14;

export function SortCard({ card, wordbook }: { card: Card; wordbook: Wordbook }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const sourceLang = card.sourceLang ?? wordbook.sourceLang;
  const termVariant = isCompact || card.term.length > MAX_DISPLAY_TERM_LENGTH ? 'large' : 'display';
  useAnnouncement(card.term);
  return (
    <Panel style={styles.panel}>
      <Text aria-live="polite" variant={termVariant} isBold align="center" lang={sourceLang}>
        {card.term}
      </Text>
      {revealedId === card.id ? (
        <>
          {!!card.phonetic && (
            <Text color="muted" align="center" lang={sourceLang}>
              {card.phonetic}
            </Text>
          )}
          <Divider />
          <Text variant="large" align="center" lang={card.targetLang ?? wordbook.targetLang}>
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
