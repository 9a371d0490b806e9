import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { HeaderMenuButton } from "@/components/ui/HeaderMenuButton";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import { deletePeople } from "@/redux/actions";
import type { Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { formatConnectionCount } from "@/utils/counts";

interface ProfileHeaderProps {
  person: Person;
  connectionCount: number;
  isNameVisible: boolean;
}

export function ProfileHeader({ person, connectionCount, isNameVisible }: ProfileHeaderProps) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const { id: personId, networkId } = person;

  async function confirmDeletion() {
    const lostData =
      connectionCount === 0
        ? "details and photos"
        : `details, photos and ${formatConnectionCount(connectionCount)}`;
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${person.name}”?`,
      message: `You will lose their ${lostData}. This can't be undone.`,
      confirmLabel: "Delete",
      cancelLabel: "Cancel",
    });
    if (!isConfirmed) return;
    navigation.popTo("Graph", { networkId });
    dispatch(deletePeople([personId]));
  }

  return (
    <Header title={isNameVisible ? person.name : undefined} onBack={navigation.goBack}>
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
            label: "Merge with…",
            icon: "merge",
            onPress: () => navigation.navigate("Merge", { networkId, personId }),
          },
          { label: "Delete", icon: "delete", isDestructive: true, onPress: confirmDeletion },
        ]}
      />
    </Header>
  );
}
