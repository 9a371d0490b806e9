import { CheckMark } from "@/components/ui/CheckMark";
import { MAX_HEADING_ROW_COUNT } from "@/lib/import/table/findHeadingRow";
import { formatSamples } from "@/lib/import/table/listColumns";
import { listFilledCells } from "@/lib/import/table/tableRows";
import type { MappedTable } from "@/lib/import/table/types";
import { joinLabelParts } from "@/utils/accessibilityLabel";

import { ChoiceSheet } from "./ChoiceSheet";
import { ListRow } from "./ListRow";

const SHOWN_CELL_COUNT = 8;

interface HeadingRowSheetProps {
  table: MappedTable;
  onSelect: (headingRowIndex: number | undefined) => void;
  onDismiss: () => void;
}

export function HeadingRowSheet({ table, onSelect, onDismiss }: HeadingRowSheetProps) {
  const choices = [
    { rowIndex: undefined, title: "No headings", subtitle: "Import every row" },
    ...table.rows.slice(0, MAX_HEADING_ROW_COUNT).map(({ number, cells }, rowIndex) => ({
      rowIndex,
      title: `Row ${number}`,
      subtitle: formatSamples(listFilledCells(cells).slice(0, SHOWN_CELL_COUNT)),
    })),
  ];
  return (
    <ChoiceSheet
      title="Where are the headings?"
      subtitle="Rows above them are left out."
      onDismiss={onDismiss}
    >
      {choices.map(({ rowIndex, title, subtitle }) => (
        <ListRow
          key={title}
          role="radio"
          aria-label={joinLabelParts(title, subtitle)}
          aria-checked={rowIndex === table.headingRowIndex}
          title={title}
          subtitle={subtitle}
          onPress={() => onSelect(rowIndex)}
        >
          <CheckMark isChecked={rowIndex === table.headingRowIndex} />
        </ListRow>
      ))}
    </ChoiceSheet>
  );
}
