import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { RootScreenProps } from "@/types/routes";

interface AddPeopleMessageProps {
  networkId: string;
  title: string;
  message: string;
}

/** The empty state of a screen that needs more people than the network has. */
export function AddPeopleMessage({ networkId, title, message }: AddPeopleMessageProps) {
  const navigation = useNavigation<RootScreenProps<"Tabs">["navigation"]>();
  return (
    <StatusMessage icon="people-outline" title={title} message={message}>
      <Button
        label="New person"
        icon="person-add"
        onPress={() => navigation.navigate("PersonEditor", { networkId })}
      />
    </StatusMessage>
  );
}
