import type { Example } from '@flashcard/core/model/primitives';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SpeakButton } from '../speech/SpeakButton';

interface ExampleListProps {
  examples: Example[];
  sourceLang: string;
  targetLang: string;
}

export function ExampleList({ examples, sourceLang, targetLang }: ExampleListProps) {
  const { t } = useTranslation();
  return examples.map(({ src, tgt }, index) => (
    <Row key={index} gap="xs">
      <Column isFlexible>
        <Text selectable lang={sourceLang}>
          {src}
        </Text>
        {tgt !== '' && tgt !== src && (
          <Text selectable variant="caption" color="muted" lang={targetLang}>
            {tgt}
          </Text>
        )}
      </Column>
      <SpeakButton
        isInline
        label={t('speech.readExample', { number: index + 1 })}
        text={src}
        lang={sourceLang}
      />
    </Row>
  ));
}
