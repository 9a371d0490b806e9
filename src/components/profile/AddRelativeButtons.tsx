import { ScrollView } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { RELATIVE_ROLES } from "@/lib/model/roles";
import { getRoleNoun } from "@/lib/people/roleTexts";
import type { RelativeRole } from "@/types/entities";

const BUTTON_ROLES = ["parent", "partner", "child", "sibling", "manager", "directReport"] as const;

/** A row that scrolls from edge to edge of the screen, across its parent's gutter. */
export function AddRelativeButtons({ onPress }: { onPress: (role: RelativeRole) => void }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="gap-2 px-4"
    >
      {BUTTON_ROLES.map((relativeRole) => (
        <Chip
          key={relativeRole}
          label={RELATIVE_ROLES[relativeRole].label}
          accessibilityLabel={`Add ${getRoleNoun(relativeRole)}`}
          icon="add"
          role="button"
          onPress={() => onPress(relativeRole)}
        />
      ))}
    </ScrollView>
  );
}
