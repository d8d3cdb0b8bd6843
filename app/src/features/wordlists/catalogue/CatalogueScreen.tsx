import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, layoutStyles } from '../../../ui/Layout';
import { RowList } from '../../../ui/RowList';
import { Screen } from '../../../ui/Screen';
import { SearchField } from '../../../ui/SearchField';
import { EmptyState } from '../../../ui/States';
import { spacing } from '../../../ui/theme';
import { useSettings } from '../../profile/profileContext';
import { RequestFallback } from '../RequestFallback';
import { CatalogueRow } from './CatalogueRow';
import { searchCatalogue } from './searchCatalogue';
import { useCatalogue } from './useCatalogue';

export function CatalogueScreen() {
  const { t } = useTranslation();
  const { defaultSourceLang } = useSettings();
  const query = useCatalogue();
  const [searchText, setSearchText] = useState('');

  if (!query.data) {
    return (
      <Screen title={t('start.list')}>
        <RequestFallback query={query} />
      </Screen>
    );
  }
  return (
    <Screen title={t('start.list')} hasOwnScroll>
      <Column style={[layoutStyles.gutter, { paddingBottom: spacing.md }]}>
        <SearchField label={t('wordlists.search')} value={searchText} onChangeText={setSearchText} />
      </Column>
      <RowList
        key={searchText}
        query={{ ...query, data: searchCatalogue(query.data, searchText, defaultSourceLang) }}
        emptyState={
          <EmptyState icon={SearchX} title={t('wordlists.noMatch')} message={t('wordlists.noMatchHint')} />
        }
        renderRow={(list) => <CatalogueRow list={list} />}
      />
    </Screen>
  );
}
