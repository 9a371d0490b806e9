import { ScrollView } from "react-native";
import { shallowEqual } from "react-redux";

import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { CardSection } from "@/components/ui/CardSection";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useStore";
import { countContents } from "@/lib/backup/contents";
import { describeLastBackup } from "@/lib/backup/describeLastBackup";
import { selectDataset } from "@/redux/selectors/datasetSelectors";
import { selectSettings } from "@/redux/slices/settingsSlice";

import { ContentCountGrid } from "./ContentCountGrid";

export function BackupOverview() {
  const counts = useAppSelector((state) => countContents(selectDataset(state)), shallowEqual);
  const { lastBackupAt } = useAppSelector(selectSettings);

  return (
    <ScrollView contentContainerClassName="gap-3 p-4">
      <Card>
        <CardRow
          leading={<IconDisc icon="history" />}
          title={describeLastBackup(lastBackupAt)}
          subtitle="A backup brings everything back if you lose or change your phone."
        />
        <CardRow
          leading={<IconDisc icon="lock-open" />}
          title="The file is not encrypted"
          subtitle="Anyone who has it can see the names, numbers, notes and photos in it."
        />
      </Card>

      <CardSection title="In the file">
        <ContentCountGrid counts={counts} />
        <Text variant="secondary" className="px-4 py-3">
          With notes, groups, roles, positions, types and settings.
        </Text>
      </CardSection>

      <CardSection title="Where to keep it">
        <CardRow
          leading={<IconDisc icon="devices" />}
          title="Off this phone"
          subtitle="Kithmap has no cloud copy. Send the file to your computer or a drive you trust."
        />
      </CardSection>
    </ScrollView>
  );
}
