import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Pressable, View } from "react-native";

import { ConnectionSummary, STRENGTH_LABELS } from "@/components/connections/ConnectionSummary";
import { PersonAvatar } from "@/components/people/PersonAvatar";
import { Icon } from "@/components/ui/Icon";
import type { ConnectedPerson } from "@/lib/model/connectedPeople";
import { getOtherPersonId } from "@/lib/model/connections";
import { RELATIVE_ROLES } from "@/lib/model/roles";
import type { NetworksScreenProps } from "@/types/routes";
import { joinLabelParts } from "@/utils/accessibilityLabel";

export const ConnectionRow = memo(function ConnectionRow({ item }: { item: ConnectedPerson }) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const { person, connection, type, relativeRole } = item;
  const { networkId, strength, label } = connection;
  const roleLabel = relativeRole && RELATIVE_ROLES[relativeRole].label;

  function openConnectionEditor() {
    const profilePersonId = getOtherPersonId(connection, person.id);
    navigation.navigate("ConnectionEditor", { networkId, aId: person.id, bId: profilePersonId });
  }

  return (
    <View className="flex-row border-b border-divider">
      <Pressable
        role="button"
        aria-label={`Open profile of ${person.name}`}
        className="justify-center py-3 pl-4 pr-3 active:opacity-60"
        onPress={() => navigation.push("Profile", { networkId, personId: person.id })}
      >
        <PersonAvatar person={person} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={joinLabelParts(
          person.name,
          roleLabel,
          type.name,
          STRENGTH_LABELS[strength],
          label,
        )}
        accessibilityHint="Edits the connection"
        className="flex-1 flex-row items-center gap-2 py-3 pr-4 active:opacity-60"
        onPress={openConnectionEditor}
      >
        <ConnectionSummary item={item} />
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Pressable>
    </View>
  );
});
