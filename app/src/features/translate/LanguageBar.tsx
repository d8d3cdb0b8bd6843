import { AUTO_LANGUAGE, type LanguagePair } from '@flashcard/core/model/languages';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { getLanguageName, LanguageSheet } from '../../ui/LanguagePicker';
import { Row } from '../../ui/Layout';
import { spacing } from '../../ui/theme';

export function LanguageBar({
  pair,
  onChange,
}: {
  pair: LanguagePair;
  onChange: (pair: LanguagePair) => void;
}) {
  const { t } = useTranslation();
  const [openSide, setOpenSide] = useState<keyof LanguagePair | null>(null);

  function renderButton(side: keyof LanguagePair) {
    const name = getLanguageName(pair[side], t);
    return (
      <Button
        variant="secondary"
        label={name}
        accessibilityLabel={`${t(`translate.${side}`)}: ${name}`}
        style={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
        onPress={() => setOpenSide(side)}
      />
    );
  }

  return (
    <Row wraps>
      {renderButton('sourceLang')}
      <IconButton
        icon={ArrowLeftRight}
        color="muted"
        label={t('translate.swap')}
        isDisabled={pair.sourceLang === AUTO_LANGUAGE}
        onPress={() => onChange({ sourceLang: pair.targetLang, targetLang: pair.sourceLang })}
      />
      {renderButton('targetLang')}
      {openSide && (
        <LanguageSheet
          title={t(`translate.${openSide}`)}
          allowsAuto={openSide === 'sourceLang'}
          value={pair[openSide]}
          onChange={(tag) => onChange({ ...pair, [openSide]: tag })}
          onClose={() => setOpenSide(null)}
        />
      )}
    </Row>
  );
}
