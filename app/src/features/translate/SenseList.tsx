import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { layoutStyles } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { sizes, spacing } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';

interface SenseListProps {
  meanings: string[];
  lang: string;
  excludedMeanings: string[];
  onChange: (excludedMeanings: string[]) => void;
}

/** The senses of a result. Those left ticked are saved, and the last one cannot be unticked. */
export function SenseList({ meanings, lang, excludedMeanings, onChange }: SenseListProps) {
  if (meanings.length === 1)
    return (
      <Text selectable variant="large" lang={lang}>
        {meanings[0]}
      </Text>
    );

  function toggleMeaning(meaning: string) {
    const excluded = excludedMeanings.includes(meaning)
      ? excludedMeanings.filter((other) => other !== meaning)
      : [...excludedMeanings, meaning];
    if (meanings.some((other) => !excluded.includes(other))) onChange(excluded);
  }

  return (
    <View>
      {meanings.map((meaning, index) => {
        const isChecked = !excludedMeanings.includes(meaning);
        return (
          <Toggle
            key={index}
            role="checkbox"
            isChecked={isChecked}
            onPress={() => toggleMeaning(meaning)}
            style={({ pressed }) => [styles.sense, pressed && styles.pressed]}
          >
            <CheckMark isChecked={isChecked} />
            <Text
              lang={lang}
              isBold={index === 0}
              color={isChecked ? 'text' : 'muted'}
              style={layoutStyles.flexible}
            >
              {meaning}
            </Text>
          </Toggle>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sense: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  pressed: { opacity: 0.6 },
});
