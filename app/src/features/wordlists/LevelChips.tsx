import { learnerLevels, type LearnerLevel } from '@flashcard/core/model/wordlist';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function LevelChips({
  value,
  onChange,
}: {
  value: LearnerLevel;
  onChange: (level: LearnerLevel) => void;
}) {
  const { t } = useTranslation();
  const options = learnerLevels.map((level) => ({ value: level, label: t(`wordlists.levels.${level}`) }));
  return (
    <Section title={t('wordlists.level')}>
      <ChipGroup label={t('wordlists.level')} options={options} value={value} onChange={onChange} />
      <Text variant="caption" color="muted">
        {t('wordlists.levelHint')}
      </Text>
    </Section>
  );
}
