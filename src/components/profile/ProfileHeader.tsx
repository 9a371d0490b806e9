import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { HeaderMenuButton } from "@/components/ui/HeaderMenuButton";
import { useDeleteConfirmation } from "@/hooks/useDeleteConfirmation";
import { useAppDispatch } from "@/hooks/useStore";
import { deletePeople } from "@/redux/actions";
import { toggleMe } from "@/redux/thunks/personThunks";
import type { Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { formatConnectionCount } from "@/utils/counts";

interface ProfileHeaderProps {
  person: Person;
  connectionCount: number;
  shouldShowName: boolean;
}

export function ProfileHeader({ person, connectionCount, shouldShowName }: ProfileHeaderProps) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const dispatch = useAppDispatch();
  const confirmDeletion = useDeleteConfirmation();
  const { id: personId, networkId } = person;

  async function requestDeletion() {
    const deletedDataText =
      connectionCount === 0
        ? "details and photos"
        : `details, photos and ${formatConnectionCount(connectionCount)}`;
    const isConfirmed = await confirmDeletion(
      `Delete “${person.name}”?`,
      `You will lose their ${deletedDataText}.`,
    );
    if (!isConfirmed) return;
    navigation.popTo("Graph", { networkId });
    dispatch(deletePeople({ networkId, personIds: [personId] }));
  }

  return (
    <Header title={shouldShowName ? person.name : undefined} onBack={navigation.goBack}>
      <Button
        label="Edit"
        variant="outline"
        size="small"
        className="mx-1"
        onPress={() => navigation.navigate("PersonEditor", { networkId, personId })}
      />
      <HeaderMenuButton
        actions={[
          {
            label: person.isMe ? "This isn't me" : "This is me",
            icon: person.isMe ? "person-off" : "person-pin",
            onPress: () => dispatch(toggleMe(person)),
          },
          {
            label: "Merge with…",
            icon: "merge",
            onPress: () => navigation.navigate("Merge", { networkId, personId }),
          },
          { label: "Delete", icon: "delete", isDestructive: true, onPress: requestDeletion },
        ]}
      />
    </Header>
  );
}
