import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { FieldError } from "@/components/ui/FieldError";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { RELATIVE_ROLES, ROLE_ORDER } from "@/lib/model/roles";
import type { RelativeRole } from "@/types/entities";

interface RoleFieldProps {
  /** The sentence that a role completes: "Rosa is Elena's…". */
  label: string;
  value: RelativeRole | undefined;
  error: string | undefined;
  onChange: (value: RelativeRole | undefined) => void;
}

/** The chips are checkboxes, because a press on the selected one clears the role. */
export function RoleField({ label, value, error, onChange }: RoleFieldProps) {
  return (
    <View role="group" aria-label={label}>
      <FieldLabel label={`${label} (optional)`} />
      <View className="flex-row flex-wrap gap-x-2">
        {ROLE_ORDER.map((relativeRole) => (
          <Chip
            key={relativeRole}
            role="checkbox"
            label={RELATIVE_ROLES[relativeRole].label}
            isSelected={relativeRole === value}
            onPress={() => onChange(relativeRole === value ? undefined : relativeRole)}
          />
        ))}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
