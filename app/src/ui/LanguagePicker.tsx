import { AUTO_LANGUAGE, findLanguage } from '@flashcard/core/model/languages';
import { languages } from '@flashcard/core/model/languageTable';
import { toSearchKey } from '@flashcard/core/model/text';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { CheckRow } from './CheckRow';
import type { IconComponent } from './Icon';
import { layoutStyles } from './Layout';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const COMMON_TAGS = ['en', 'zh-Hans', 'zh-Hant', 'ja', 'ko', 'es', 'fr', 'de', 'pt', 'ar'];
const orderedLanguages = [
  ...new Set([...COMMON_TAGS.flatMap((tag) => findLanguage(tag) ?? []), ...languages]),
];

export function getLanguageName(tag: string, t: TFunction): string {
  return tag === AUTO_LANGUAGE ? t('language.auto') : (findLanguage(tag)?.name ?? tag);
}

interface LanguagePickerProps {
  title: string;
  value: string;
  /** Offers "Detect language", for a source language. */
  allowsAuto?: boolean;
  onChange: (tag: string) => void;
}

export function LanguageSheet({
  title,
  value,
  allowsAuto,
  onChange,
  onClose,
}: LanguagePickerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const autoOption = { tag: AUTO_LANGUAGE, name: t('language.auto'), englishName: '' };
  const options = (allowsAuto ? [autoOption, ...orderedLanguages] : orderedLanguages).filter(
    ({ name, englishName }) => toSearchKey(`${name}/${englishName}`).includes(toSearchKey(searchText)),
  );

  function selectLanguage(tag: string) {
    onClose();
    onChange(tag);
  }

  return (
    <Sheet title={title} onClose={onClose} hasOwnScroll>
      <View style={layoutStyles.gutter}>
        <SearchField label={t('language.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        keyExtractor={(language) => language.tag}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<ListRow title={t('language.noMatch')} />}
        renderItem={({ item: { tag, name, englishName } }) => (
          <CheckRow
            type="radio"
            title={name}
            titleLang={tag}
            subtitle={englishName === name ? '' : englishName}
            isChecked={tag === value}
            onPress={() => selectLanguage(tag)}
          />
        )}
      />
    </Sheet>
  );
}

export function LanguageRow({ icon, ...props }: LanguagePickerProps & { icon?: IconComponent }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={props.title}
        value={getLanguageName(props.value, t)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <LanguageSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
