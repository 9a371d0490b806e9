import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { useAppSelector } from "@/hooks/useStore";
import type { ConnectionFormValues } from "@/lib/validation/connectionSchema";
import { selectRelationshipTypes } from "@/redux/selectors/relationshipTypeSelectors";

export function TypeField({ control }: { control: Control<ConnectionFormValues> }) {
  const types = useAppSelector(selectRelationshipTypes);
  const { field } = useController({ control, name: "typeId" });

  function selectType(typeId: string) {
    field.onChange(typeId);
    // Marks the field as touched, so that a role no longer changes it.
    field.onBlur();
  }

  return (
    <View role="radiogroup" aria-label="Relationship">
      <FieldLabel label="Relationship" />
      <View className="flex-row flex-wrap gap-x-2">
        {types.map((type) => (
          <Chip
            key={type.id}
            role="radio"
            label={type.name}
            dotColor={type.colorHex}
            isSelected={type.id === field.value}
            onPress={() => selectType(type.id)}
          />
        ))}
      </View>
    </View>
  );
}
