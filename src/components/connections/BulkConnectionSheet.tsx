import type { Control } from "react-hook-form";
import { View } from "react-native";

import { EditorSheet } from "@/components/layout/EditorSheet";
import { AvatarStack } from "@/components/people/AvatarStack";
import type { AvatarSubject } from "@/components/people/PersonAvatar";
import type { EditorHeaderProps } from "@/components/ui/EditorHeader";
import { Text } from "@/components/ui/Text";
import { formatFirstNames } from "@/lib/analysis/descriptions";
import type { ConnectionDetails } from "@/types/entities";

import { StrengthField } from "./StrengthField";
import { TypeField } from "./TypeField";

const MAX_SHOWN_PERSON_COUNT = 5;

interface BulkConnectionSheetProps extends Omit<EditorHeaderProps, "title"> {
  people: AvatarSubject[];
  /** Describes the connections that Save will add. */
  summary: string;
  control: Control<ConnectionDetails>;
}

/** Takes the one type and strength that every connection of a bulk connect gets. */
export function BulkConnectionSheet({
  people,
  summary,
  control,
  ...headerProps
}: BulkConnectionSheetProps) {
  return (
    <EditorSheet title="Connections" {...headerProps}>
      <View className="items-center">
        <AvatarStack people={people} maxCount={MAX_SHOWN_PERSON_COUNT} size={56} />
        <Text variant="row" className="mt-1.5 max-w-full text-center">
          {formatFirstNames(people, MAX_SHOWN_PERSON_COUNT)}
        </Text>
        <Text variant="secondary" className="text-center" numberOfLines={3}>
          {summary}
        </Text>
      </View>
      <TypeField control={control} />
      <StrengthField control={control} />
    </EditorSheet>
  );
}
