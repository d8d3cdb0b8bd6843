import type { ImportPlan } from '@flashcard/core/formats/importPlan';
import { MAX_TITLE_ROW_COUNT, textFormats, type Layout } from '@flashcard/core/formats/source';
import type { TextOptions } from '@flashcard/core/formats/text/readText';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/useFormatters';
import { RowGroup } from '../../../ui/Panel';
import { Section } from '../../../ui/Section';
import { SelectRow } from '../../../ui/SelectRow';
import { SwitchRow } from '../../../ui/SwitchRow';
import { EncodingRow } from '../EncodingRow';
import { SeparatorRow } from './SeparatorRow';

interface ReadingFieldsProps {
  source: ImportPlan['source'];
  layout: Layout;
  options: TextOptions;
  onChangeLayout: (changes: Partial<Layout>) => void;
  onChangeOptions: (options: TextOptions) => void;
}

/** The settings of a text file or sheet. A database has none. */
export function ReadingFields({
  source,
  layout,
  options,
  onChangeLayout,
  onChangeOptions,
}: ReadingFieldsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const textFormat = textFormats.find((format) => format === source.format);
  if (!textFormat && source.format !== 'xlsx') return null;
  return (
    <Section title={t('import.fileSettings')}>
      <RowGroup>
        <SwitchRow
          title={t('import.hasHeader')}
          value={layout.hasHeader}
          onChange={(hasHeader) => onChangeLayout({ hasHeader })}
        />
        <SelectRow
          title={t('import.titleRows')}
          options={Array.from({ length: MAX_TITLE_ROW_COUNT + 1 }, (_, value) => ({
            value,
            label: formatNumber(value),
          }))}
          value={layout.titleRowCount}
          onChange={(titleRowCount) => onChangeLayout({ titleRowCount })}
        />
        {textFormat && (
          <SelectRow
            title={t('import.sourceType')}
            options={textFormats.map((format) => ({ value: format, label: t(`import.formats.${format}`) }))}
            value={textFormat}
            onChange={(format) => onChangeOptions({ ...options, format })}
          />
        )}
        {textFormat && textFormat !== 'pleco' && (
          <SeparatorRow
            value={source.separator ?? ''}
            onChange={(separator) => onChangeOptions({ ...options, separator })}
          />
        )}
        {textFormat && (
          <EncodingRow
            value={options.encoding}
            onChange={(encoding) => onChangeOptions({ ...options, encoding })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
