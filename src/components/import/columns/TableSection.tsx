import { useMemo } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { listColumns, type ColumnSummary } from "@/lib/import/table/listColumns";
import { previewFirstRow } from "@/lib/import/table/previewFirstRow";
import type { MappedTable } from "@/lib/import/table/types";
import { joinLabelParts } from "@/utils/accessibilityLabel";

import { ColumnRow } from "./ColumnRow";
import { FirstRowCard } from "./FirstRowCard";
import { ListRow } from "./ListRow";

interface TableSectionProps {
  table: MappedTable;
  /** Every table of the import, in which the first row can refer to an ID. */
  tables: MappedTable[];
  onEditHeadings: () => void;
  onEditColumn: (column: ColumnSummary) => void;
}

export function TableSection({ table, tables, onEditHeadings, onEditColumn }: TableSectionProps) {
  const { rows, headingRowIndex, targets } = table;
  const columns = useMemo(() => listColumns({ rows, headingRowIndex }), [rows, headingRowIndex]);
  const preview = useMemo(() => previewFirstRow(table, tables), [table, tables]);
  const headingsText =
    headingRowIndex === undefined ? "None" : `Row ${rows[headingRowIndex].number}`;

  return (
    <View>
      <View className="px-4 pt-3">
        {tables.length > 1 && <SectionHeader title={table.name} />}
        {columns.length > 0 && <FirstRowCard preview={preview} />}
      </View>
      <ListRow
        role="button"
        aria-label={joinLabelParts("Headings", headingsText)}
        title="Headings"
        onPress={onEditHeadings}
      >
        <Text variant="secondary">{headingsText}</Text>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </ListRow>
      {columns.map((column) => (
        <ColumnRow
          key={column.index}
          column={column}
          target={targets[column.index]}
          onPress={() => onEditColumn(column)}
        />
      ))}
    </View>
  );
}
