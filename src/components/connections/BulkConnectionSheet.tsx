import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { View } from "react-native";

import { EditorSheet } from "@/components/layout/EditorSheet";
import { AvatarStack } from "@/components/people/AvatarStack";
import type { AvatarSubject } from "@/components/people/PersonAvatar";
import type { EditorHeaderProps } from "@/components/ui/EditorHeader";
import { Text } from "@/components/ui/Text";
import { formatPersonList } from "@/lib/people/sentenceNames";
import type { ConnectionFormValues } from "@/lib/validation/connectionSchema";

import { ConnectionFields } from "./ConnectionFields";

const MAX_SHOWN_PERSON_COUNT = 5;

interface BulkConnectionSheetProps extends Omit<EditorHeaderProps, "title"> {
  people: AvatarSubject[];
  /** Describes the connections that Save will add. */
  summary: string;
  control: Control<ConnectionFormValues>;
  roleField?: ReactNode;
}

/** Takes the values that every connection of a bulk connect gets. */
export function BulkConnectionSheet({
  people,
  summary,
  control,
  roleField,
  ...headerProps
}: BulkConnectionSheetProps) {
  return (
    <EditorSheet title="Connections" {...headerProps}>
      <View className="items-center">
        <AvatarStack people={people} maxCount={MAX_SHOWN_PERSON_COUNT} size={56} />
        <Text variant="row" className="mt-1.5 max-w-full text-center">
          {formatPersonList(people, MAX_SHOWN_PERSON_COUNT)}
        </Text>
        <Text variant="secondary" className="text-center" numberOfLines={3}>
          {summary}
        </Text>
      </View>
      {roleField}
      <ConnectionFields control={control} />
    </EditorSheet>
  );
}
