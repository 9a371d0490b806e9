import { Pressable, View } from "react-native";

import { FieldError } from "@/components/ui/FieldError";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { personDetailsSchema } from "@/lib/validation/personSchema";

interface NewPersonRowProps {
  query: string;
  onAdd: (name: string) => void;
}

/** Offers the search query as the name of a new person. */
export function NewPersonRow({ query, onAdd }: NewPersonRowProps) {
  if (query.trim() === "") return null;

  const { data: details, error } = personDetailsSchema.safeParse({ name: query });
  if (error) {
    return (
      <View className="px-4 py-2">
        <FieldError message={error.issues[0].message} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Add “${details.name}” as a new person`}
      className="flex-row items-center gap-3 border-b border-divider px-4 py-3 active:opacity-60"
      onPress={() => onAdd(details.name)}
    >
      <IconDisc icon="person-add" size={48} color="accent" />
      <View className="flex-1">
        <Text variant="row" className="text-accent" numberOfLines={1}>
          Add “{details.name}”
        </Text>
        <Text variant="secondary">as a new person</Text>
      </View>
    </Pressable>
  );
}
