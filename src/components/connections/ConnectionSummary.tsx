import { View } from "react-native";

import { Badge } from "@/components/ui/Badge";
import { Text } from "@/components/ui/Text";
import { useRowLineCount } from "@/hooks/useRowLineCount";
import type { ConnectedPerson } from "@/lib/model/connectedPeople";
import { RELATIVE_ROLES } from "@/lib/model/roles";
import type { Strength } from "@/types/entities";

export const STRENGTH_LABELS: Record<Strength, string> = { strong: "Strong", weak: "Weak" };

/** The other person's name, over their role and the type, strength and label of the connection. */
export function ConnectionSummary({ item }: { item: ConnectedPerson }) {
  const { person, connection, type, relativeRole } = item;
  const lineCount = useRowLineCount();
  return (
    <View className="flex-1 gap-0.5">
      <Text variant="row" numberOfLines={lineCount}>
        {person.name}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
        {relativeRole && (
          <Text variant="label" className="text-textPrimary">
            {RELATIVE_ROLES[relativeRole].label}
          </Text>
        )}
        <Badge label={type.name} dotColor={type.colorHex} />
        <Text variant="secondary" className="max-w-full">
          {STRENGTH_LABELS[connection.strength]}
          {connection.label !== undefined && ` · ${connection.label}`}
        </Text>
      </View>
    </View>
  );
}
