import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import type { MappedTable } from "@/lib/import/table/types";

interface SheetChipsProps {
  tables: MappedTable[];
  onToggle: (table: MappedTable) => void;
}

export function SheetChips({ tables, onToggle }: SheetChipsProps) {
  return (
    <View className="border-b border-divider px-4 pb-2 pt-3">
      <Text variant="label">Sheets to import</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {tables.map((table, index) => (
          <Chip
            key={index}
            role="checkbox"
            label={table.name}
            isSelected={table.isIncluded}
            onPress={() => onToggle(table)}
          />
        ))}
      </View>
    </View>
  );
}
