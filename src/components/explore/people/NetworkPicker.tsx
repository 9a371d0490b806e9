import { ScrollView, View } from "react-native";

import { SelectableNetworkRow } from "@/components/networks/SelectableNetworkRow";
import { Button } from "@/components/ui/Button";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { Text } from "@/components/ui/Text";
import { useNetworkSizeText } from "@/hooks/useNetworkSizeText";
import type { Network } from "@/types/entities";

interface NetworkOptionProps {
  network: Network;
  isSelected: boolean;
  onSelect: (networkId: string) => void;
}

function NetworkOption({ network, isSelected, onSelect }: NetworkOptionProps) {
  const sizeText = useNetworkSizeText(network.id);
  return (
    <SelectableNetworkRow
      role="radio"
      network={network}
      subtitle={sizeText}
      isSelected={isSelected}
      onPress={onSelect}
    />
  );
}

interface NetworkPickerProps {
  networks: Network[];
  selectedId: string | undefined;
  onSelect: (networkId: string) => void;
  onCreate: () => void;
}

/** Chooses the network that receives copies of people. */
export function NetworkPicker({ networks, selectedId, onSelect, onCreate }: NetworkPickerProps) {
  if (networks.length === 0) {
    return (
      <StatusMessage
        icon="hub"
        title="No other network yet"
        message="Create one, and you will come back here to finish copying."
      >
        <Button label="New network" icon="add" onPress={onCreate} />
      </StatusMessage>
    );
  }
  return (
    <ScrollView>
      <Text variant="secondary" className="px-4 pb-1 pt-4">
        Photos, groups and the connections among the people you selected are copied too. Changing a
        copy never changes the original.
      </Text>
      <View role="radiogroup" aria-label="Network">
        {networks.map((network) => (
          <NetworkOption
            key={network.id}
            network={network}
            isSelected={network.id === selectedId}
            onSelect={onSelect}
          />
        ))}
      </View>
      <Button label="New network" icon="add" variant="link" className="m-2" onPress={onCreate} />
    </ScrollView>
  );
}
