import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { useAppSelector } from "@/hooks/useStore";
import { selectRelationshipTypes } from "@/redux/selectors/relationshipTypeSelectors";
import type { ConnectionDetails } from "@/types/entities";

export function TypeField({ control }: { control: Control<ConnectionDetails> }) {
  const types = useAppSelector(selectRelationshipTypes);
  const { field } = useController({ control, name: "typeId" });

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
            onPress={() => field.onChange(type.id)}
          />
        ))}
      </View>
    </View>
  );
}
