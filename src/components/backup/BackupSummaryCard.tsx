import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { BackupSummary } from "@/redux/thunks/backupThunks";
import { formatCount } from "@/utils/counts";

import { ContentCountGrid } from "./ContentCountGrid";

export function BackupSummaryCard({ summary, title }: { summary: BackupSummary; title: string }) {
  return (
    <View className="self-stretch">
      <Card>
        {summary.missingPhotoCount > 0 && (
          <CardRow
            leading={<Icon name="broken-image" size={20} color="danger" />}
            title={`${formatCount(summary.missingPhotoCount, "photo")} left out`}
            subtitle="Missing or unreadable on this phone. Everything else is in the file."
          />
        )}
        <Text variant="label" className="px-4 py-3 text-center">
          {title}
        </Text>
        <ContentCountGrid counts={summary.counts} />
      </Card>
    </View>
  );
}
