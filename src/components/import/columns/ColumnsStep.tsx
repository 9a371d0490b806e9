import { useState } from "react";
import { ScrollView, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { Header } from "@/components/ui/Header";
import { setColumnTarget, setHeadingRow } from "@/lib/import/table/editMapping";
import { findMappingProblem } from "@/lib/import/table/findMappingProblem";
import type { ColumnSummary } from "@/lib/import/table/listColumns";
import { listBodyRows } from "@/lib/import/table/tableRows";
import type { MappedTable } from "@/lib/import/table/types";
import { formatCount } from "@/utils/counts";
import { isolateDirection } from "@/utils/textDirection";

import { HeadingRowSheet } from "./HeadingRowSheet";
import { SheetChips } from "./SheetChips";
import { TableSection } from "./TableSection";
import { TargetSheet } from "./TargetSheet";

interface ColumnsStepProps {
  sourceName: string;
  tables: MappedTable[];
  /** Why the last attempt to continue failed. */
  errorMessage: string | undefined;
  onChange: (tables: MappedTable[]) => void;
  onContinue: () => void;
  onBack: () => void;
}

/** Without `column`, the table's heading row is being chosen. */
interface EditedItem {
  table: MappedTable;
  column?: ColumnSummary;
}

function formatRowCount(tables: MappedTable[]): string {
  const includedTables = tables.filter(({ isIncluded }) => isIncluded);
  return formatCount(
    includedTables.reduce((count, table) => count + listBodyRows(table).length, 0),
    "row",
  );
}

/** Shows how each column of a spreadsheet will be read, and lets the user change it. */
export function ColumnsStep({
  sourceName,
  tables,
  errorMessage,
  onChange,
  onContinue,
  onBack,
}: ColumnsStepProps) {
  const [editedItem, setEditedItem] = useState<EditedItem>();
  const problem = findMappingProblem(tables) ?? errorMessage;
  const closeSheet = () => setEditedItem(undefined);

  function replaceTable(oldTable: MappedTable, newTable: MappedTable) {
    closeSheet();
    onChange(tables.map((table) => (table === oldTable ? newTable : table)));
  }

  function renderSheet({ table, column }: EditedItem) {
    return column ? (
      <TargetSheet
        column={column}
        selectedTarget={table.targets[column.index]}
        onSelect={(target) => replaceTable(table, setColumnTarget(table, column.index, target))}
        onDismiss={closeSheet}
      />
    ) : (
      <HeadingRowSheet
        table={table}
        onSelect={(rowIndex) => replaceTable(table, setHeadingRow(table, rowIndex))}
        onDismiss={closeSheet}
      />
    );
  }

  const subtitle = `${isolateDirection(sourceName)} · ${formatRowCount(tables)}`;
  return (
    <>
      <View className="flex-1" aria-hidden={editedItem !== undefined} collapsable={false}>
        <Screen
          header={<Header title="Check the columns" subtitle={subtitle} onBack={onBack} />}
          footer={
            <View className="gap-3">
              {problem !== undefined && <FieldError message={problem} />}
              <Button label="Continue" isDisabled={problem !== undefined} onPress={onContinue} />
            </View>
          }
        >
          <ScrollView contentContainerClassName="pb-4">
            {tables.length > 1 && (
              <SheetChips
                tables={tables}
                onToggle={(table) =>
                  replaceTable(table, { ...table, isIncluded: !table.isIncluded })
                }
              />
            )}
            {tables.map(
              (table, index) =>
                table.isIncluded && (
                  <TableSection
                    key={index}
                    table={table}
                    tables={tables}
                    onEditHeadings={() => setEditedItem({ table })}
                    onEditColumn={(column) => setEditedItem({ table, column })}
                  />
                ),
            )}
          </ScrollView>
        </Screen>
      </View>
      {editedItem && renderSheet(editedItem)}
    </>
  );
}
