import { Button } from '../../ui/Button';
import { Row } from '../../ui/Layout';
import { spacing } from '../../ui/theme';

/** Words that are looked up when tapped. */
export function WordLinks({ words, onLookUp }: { words: string[]; onLookUp: (word: string) => void }) {
  return (
    <Row gap="sm" wraps>
      {words.map((word, index) => (
        <Button
          key={index}
          variant="secondary"
          label={word}
          style={{ paddingHorizontal: spacing.md }}
          onPress={() => onLookUp(word)}
        />
      ))}
    </Row>
  );
}
