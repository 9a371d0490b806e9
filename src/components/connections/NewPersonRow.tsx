import { Pressable, View } from "react-native";

import { CheckMark } from "@/components/ui/CheckMark";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";

interface NewPersonRowProps {
  name: string;
  /** True when Return and Save would add the name too. */
  isPending: boolean;
  onPress: () => void;
}

/** Offers the search query as the name of a new person. */
export function NewPersonRow({ name, isPending, onPress }: NewPersonRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={`Add “${name}” as a new person`}
      className="flex-row items-center gap-3 border-b border-divider px-4 py-3 active:opacity-60"
      onPress={() => onPress()}
    >
      <IconDisc icon="person-add" size={48} color="accent" />
      <View className="flex-1">
        <Text variant="row" className="text-accent" numberOfLines={1}>
          Add “{name}”
        </Text>
        <Text variant="secondary">as a new person</Text>
      </View>
      <CheckMark isChecked={isPending} />
    </Pressable>
  );
}
