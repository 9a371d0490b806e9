import { ScrollView, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { IconDisc } from "@/components/ui/IconDisc";
import { InfoCard } from "@/components/ui/InfoCard";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useNetworkSizeText } from "@/hooks/useNetworkSizeText";
import { isolateDirection } from "@/utils/textDirection";

const FILE_FACTS = [
  {
    icon: "table-chart",
    title: "Opens in any spreadsheet",
    subtitle: "A CSV file with a row for each person, connection and group.",
  },
  {
    icon: "sync-alt",
    title: "Imports into any network",
    subtitle: "Details, groups, roles and labels all come back with “Import from a file”.",
  },
  {
    icon: "hide-image",
    title: "No photos or positions",
    subtitle: "To keep those too, use Back up in Settings.",
  },
  { icon: "lock-open", title: "Not encrypted", subtitle: "Anyone who has the file can read it." },
] as const;

export function ExportOverview({ networkId, fileName }: { networkId: string; fileName: string }) {
  const sizeText = useNetworkSizeText(networkId);
  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      <Card>
        <CardRow
          leading={<IconDisc icon="description" color="accent" />}
          title={isolateDirection(fileName)}
          subtitle={sizeText}
          maxLineCount={2}
        />
      </Card>

      <View>
        <SectionHeader title="About the file" />
        <InfoCard rows={FILE_FACTS} />
      </View>
    </ScrollView>
  );
}
