import { getIncludedTables, selectSheet, type ImportPlan } from '@flashcard/core/formats/importPlan';
import type { MappedTable } from '@flashcard/core/formats/source';
import { getDataRows } from '@flashcard/core/formats/tableCells';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '../../../ui/SelectRow';

interface TableChooserProps {
  plan: ImportPlan;
  shownTable: MappedTable;
  onShowTable: (index: number) => void;
  onChangePlan: (plan: ImportPlan) => void;
}

/** Chooses the sheets to import, or the Anki note type to preview: every note type is imported. */
export function TableChooser({ plan, shownTable, onShowTable, onChangePlan }: TableChooserProps) {
  const { t } = useTranslation();
  const options = plan.tables.map((mappedTable, index) => ({
    value: index,
    label: mappedTable.table.name,
    description: t('import.rowCount', { count: getDataRows(mappedTable).length }),
  }));
  if (plan.source.format !== 'xlsx') {
    return (
      <SelectRow
        title={t('import.noteType')}
        options={options}
        value={plan.tables.indexOf(shownTable)}
        onChange={onShowTable}
      />
    );
  }
  return (
    <SelectRow<string | null>
      title={t('import.sheet')}
      options={[
        ...options.map((option) => ({ ...option, value: option.label })),
        { value: null, label: t('import.allSheets') },
      ]}
      value={getIncludedTables(plan).length > 1 ? null : shownTable.table.name}
      onChange={(sheetName) => onChangePlan(selectSheet(plan, sheetName))}
    />
  );
}
