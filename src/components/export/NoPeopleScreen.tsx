import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { IconName } from "@/types/icons";
import type { RootScreenProps } from "@/types/routes";

interface NoPeopleScreenProps {
  networkId: string;
  header: ReactNode;
  icon: IconName;
  title: string;
  message: string;
}

/** The empty state of a modal that makes a file from a network. */
export function NoPeopleScreen({ networkId, header, ...messageProps }: NoPeopleScreenProps) {
  const navigation = useNavigation<RootScreenProps<"Export" | "Picture">["navigation"]>();
  return (
    <Screen header={header}>
      <StatusMessage {...messageProps}>
        <Button
          label="Add a person"
          icon="add"
          onPress={() => navigation.replace("PersonEditor", { networkId })}
        />
      </StatusMessage>
    </Screen>
  );
}
