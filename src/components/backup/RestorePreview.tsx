import { useMemo } from "react";
import { FlatList, View } from "react-native";

import { SelectableNetworkRow } from "@/components/networks/SelectableNetworkRow";
import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { IconDisc } from "@/components/ui/IconDisc";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppSelector } from "@/hooks/useStore";
import { countContents, isPossibleDuplicate } from "@/lib/backup/contents";
import { isFreshInstall } from "@/lib/backup/planRestore";
import type { Backup } from "@/lib/backup/readBackup";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { groupBy } from "@/utils/collections";
import { formatNetworkSize } from "@/utils/counts";
import { formatDate } from "@/utils/dates";

import { ContentCountGrid } from "./ContentCountGrid";

interface RestorePreviewProps {
  backup: Backup;
  selectedIds: ReadonlySet<string>;
  onToggle: (networkId: string) => void;
}

export function RestorePreview({ backup, selectedIds, onToggle }: RestorePreviewProps) {
  const { dataset, createdAt, file } = backup;
  const existingNetworks = useAppSelector(selectNetworks);
  const { counts, peopleByNetworkId, connectionsByNetworkId } = useMemo(
    () => ({
      counts: countContents(dataset),
      peopleByNetworkId: groupBy(dataset.people, ({ networkId }) => networkId),
      connectionsByNetworkId: groupBy(dataset.connections, ({ networkId }) => networkId),
    }),
    [dataset],
  );
  const title = `Made ${formatDate(createdAt)}`;
  useAnnouncement(`Backup opened. ${title}`);

  return (
    <FlatList
      data={dataset.networks}
      extraData={selectedIds}
      ListHeaderComponent={
        <View className="gap-3 px-4 pt-4">
          <Card>
            <CardRow leading={<IconDisc icon="folder-zip" />} title={title} subtitle={file.name} />
            <ContentCountGrid counts={counts} />
          </Card>
          <SectionHeader title="Networks to add" />
        </View>
      }
      renderItem={({ item: network }) => (
        <SelectableNetworkRow
          role="checkbox"
          network={network}
          subtitle={formatNetworkSize(
            peopleByNetworkId.get(network.id)?.length ?? 0,
            connectionsByNetworkId.get(network.id)?.length ?? 0,
          )}
          badge={isPossibleDuplicate(network, existingNetworks) ? "May already be here" : undefined}
          isSelected={selectedIds.has(network.id)}
          onPress={onToggle}
        />
      )}
      ListFooterComponent={
        <Text variant="secondary" className="p-4">
          {isFreshInstall(existingNetworks)
            ? "Your relationship types, their colours and your settings come back too."
            : "Each ticked network is added as a separate copy, with any relationship types it needs. Your networks, colours and settings stay as they are."}
        </Text>
      }
    />
  );
}
