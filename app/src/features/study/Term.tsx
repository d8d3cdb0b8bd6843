import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import type { TextVariant } from '../../ui/theme';
import { SpeakButton } from '../speech/SpeakButton';
import type { Prompt } from './readStudyStep';

function getVariantForLength(text: string): TextVariant {
  if (text.length <= 13) return 'display';
  return text.length <= 40 ? 'title' : 'large';
}

export function Term({
  prompt: { card, sourceLang, utterance },
}: {
  prompt: Pick<Prompt, 'card' | 'sourceLang' | 'utterance'>;
}) {
  return (
    <Column gap="md" style={{ alignItems: 'center' }}>
      <Text
        role="heading"
        aria-level={2}
        variant={getVariantForLength(card.term)}
        maxFontSizeMultiplier={1.5}
        isBold
        align="center"
        lang={sourceLang}
        style={{ alignSelf: 'stretch' }}
      >
        {card.term}
      </Text>
      <SpeakButton {...utterance} />
    </Column>
  );
}
