import type { DiffPart, TypedMark } from '@flashcard/core/practice/markAnswer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { sizes, spacing, useTheme, type Tone } from '../../ui/theme';

const verdictTones = { correct: 'success', nearMiss: 'warning', wrong: 'danger' } as const;

function DiffLine({
  label,
  parts,
  tone,
  lang,
}: {
  label: string;
  parts: DiffPart[];
  tone: Tone;
  lang: string;
}) {
  return (
    <Column>
      <Text variant="caption" color="muted" align="center">
        {label}
      </Text>
      <Text variant="large" align="center" lang={lang}>
        {parts.map(({ text, isDifferent }, index) =>
          isDifferent ? (
            <Text key={index} variant="large" color={tone} isBold lang={lang} style={styles.different}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Column>
  );
}

export function MarkView({ mark, answerText, lang }: { mark: TypedMark; answerText: string; lang: string }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const tone = verdictTones[mark.verdict];
  return (
    <Column gap="xs" style={[styles.mark, { backgroundColor: tints[tone] }]}>
      <Text isBold color={tone} align="center">
        {t(`study.${mark.verdict}`)}
      </Text>
      {mark.verdict === 'wrong' && answerText !== '' && (
        <Text align="center">{t('study.youAnswered', { answer: answerText })}</Text>
      )}
      {mark.verdict === 'nearMiss' && (
        <>
          <DiffLine label={t('study.yourAnswer')} parts={mark.typed} tone="danger" lang={lang} />
          <DiffLine label={t('study.rightAnswer')} parts={mark.expected} tone="success" lang={lang} />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  mark: { borderRadius: sizes.radius, padding: spacing.md },
  different: { textDecorationLine: 'underline' },
});
