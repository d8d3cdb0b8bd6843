import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { typography, type TextVariant } from '../../ui/theme';
import { SpeakButton } from '../speech/SpeakButton';
import type { Prompt } from './readStudyStep';

/** Larger text would break an ordinary word across lines. */
const MAX_FONT_SIZE = 44;

function getVariantForLength(text: string): TextVariant {
  if (text.length <= 11) return 'display';
  return text.length <= 40 ? 'title' : 'large';
}

export function Term({
  prompt: { card, sourceLang, utterance },
}: {
  prompt: Pick<Prompt, 'card' | 'sourceLang' | 'utterance'>;
}) {
  const variant = getVariantForLength(card.term);
  return (
    <Column gap="md" style={{ alignItems: 'center' }}>
      <Text
        role="heading"
        aria-level={2}
        variant={variant}
        maxFontSizeMultiplier={MAX_FONT_SIZE / typography[variant].fontSize}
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
