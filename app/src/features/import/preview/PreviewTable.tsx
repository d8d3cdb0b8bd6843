import { columnRoles, type ColumnRole, type MappedTable } from '@flashcard/core/formats/source';
import { getColumnNames, getDataRows, readCell } from '@flashcard/core/formats/tableCells';
import { AUTO_LANGUAGE } from '@flashcard/core/model/languages';
import { truncateText } from '@flashcard/core/model/text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Panel } from '../../../ui/Panel';
import { SelectSheet } from '../../../ui/SelectRow';
import { Text } from '../../../ui/Text';
import { sizes, spacing, useTheme } from '../../../ui/theme';
import { assignRole, sortColumnsByRole } from './columnOrder';

const PREVIEW_ROW_COUNT = 20;
const MAX_CELL_LENGTH = 120;
const COLUMN_WIDTH = 150;
const MAX_BODY_HEIGHT = 230;

interface PreviewTableProps {
  mappedTable: MappedTable;
  onChangeRoles: (roles: ColumnRole[]) => void;
}

export function PreviewTable({ mappedTable, onChangeRoles }: PreviewTableProps) {
  const { t } = useTranslation();
  const { colors, tints, textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { roles } = mappedTable.layout;
  const columns = sortColumnsByRole(roles);
  const names = getColumnNames(mappedTable);
  const getColumnName = (index: number) => names[index]?.trim() || t('import.column', { number: index + 1 });
  const columnStyle = { width: COLUMN_WIDTH * Math.min(textScale * fontScale, 1.6), flexGrow: 1 };

  return (
    <Panel style={styles.panel}>
      <ScrollView horizontal contentContainerStyle={styles.filling}>
        <View style={styles.filling}>
          <Row style={[styles.row, { backgroundColor: tints.accent }]}>
            {columns.map(({ index, role }) => (
              <Pressable
                key={index}
                role="button"
                onPress={() => setEditedIndex(index)}
                style={({ pressed }) => [styles.cell, styles.heading, columnStyle, pressed && styles.pressed]}
              >
                <Row gap="xs">
                  <Text isBold color={role === 'ignored' ? 'muted' : 'accent'}>
                    {t(`import.roles.${role}`)}
                  </Text>
                  <Icon icon={ChevronDown} color="accent" size={16} />
                </Row>
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {getColumnName(index)}
                </Text>
              </Pressable>
            ))}
          </Row>
          <ScrollView nestedScrollEnabled tabIndex={0} style={{ maxHeight: MAX_BODY_HEIGHT }}>
            <View role="list" aria-label={t('import.preview')}>
              {getDataRows(mappedTable)
                .slice(0, PREVIEW_ROW_COUNT)
                .map((row) => (
                  <Row
                    key={row.number}
                    role="listitem"
                    style={[styles.row, { borderTopWidth: 1, borderColor: colors.border }]}
                  >
                    {columns.map(({ index, role }) => (
                      <Column key={index} style={[styles.cell, columnStyle]}>
                        <Text
                          variant="caption"
                          lang={AUTO_LANGUAGE}
                          align="start"
                          isBold={role === 'term'}
                          color={role === 'ignored' ? 'muted' : 'text'}
                          numberOfLines={2}
                        >
                          {truncateText(
                            readCell(mappedTable.table, row, index, roles.length).text.trim(),
                            MAX_CELL_LENGTH,
                          )}
                        </Text>
                      </Column>
                    ))}
                  </Row>
                ))}
            </View>
          </ScrollView>
        </View>
      </ScrollView>
      {editedIndex !== null && (
        <SelectSheet
          title={getColumnName(editedIndex)}
          options={columnRoles.map((role) => ({ value: role, label: t(`import.roles.${role}`) }))}
          value={roles[editedIndex]}
          onChange={(role) => onChangeRoles(assignRole(roles, editedIndex, role))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0, overflow: 'hidden' },
  filling: { flexGrow: 1 },
  row: { alignItems: 'stretch' },
  cell: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  heading: { minHeight: sizes.touchTarget, outlineOffset: -2 },
  pressed: { opacity: 0.6 },
});
