import { groupBy } from '@flashcard/core/model/arrays';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useCapabilities } from '../completion/useCapabilities';
import { useCatalogue } from '../wordlists/catalogue/useCatalogue';
import { RequestFallback } from '../wordlists/RequestFallback';

/** The sources come from the server, because an operator can add dictionaries and lists. */
function CreditSections() {
  const { t } = useTranslation();
  const capabilities = useCapabilities();
  const catalogue = useCatalogue();
  if (!capabilities.data || !catalogue.data) {
    return <RequestFallback query={capabilities.data ? catalogue : capabilities} />;
  }

  const describeLicense = (license: string) => license && t('wordlists.license', { license });
  const listsByCredit = groupBy(catalogue.data, ({ origin, source, license }) =>
    origin === 'modelWritten' ? t('wordlists.modelWritten') : `${source}\n${describeLicense(license)}`.trim(),
  );
  return (
    <>
      <Section title={t('credits.dictionaries')}>
        <RowGroup>
          {capabilities.data.dictionaries.map(({ name, license, url }) => (
            <ListRow
              key={name}
              title={name}
              subtitle={describeLicense(license)}
              onPress={/^https?:/.test(url) ? () => Linking.openURL(url) : undefined}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('credits.wordlists')}>
        <RowGroup>
          {Array.from(listsByCredit, ([credit, lists]) => (
            <ListRow
              key={credit}
              title={[...new Set(lists.map((list) => list.name))].join(', ')}
              subtitle={credit}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('credits.title')}>
      <CreditSections />
    </Screen>
  );
}
