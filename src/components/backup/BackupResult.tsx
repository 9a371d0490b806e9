import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { Icon } from "@/components/ui/Icon";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { Text } from "@/components/ui/Text";
import type { BackupSummary } from "@/redux/thunks/backupThunks";
import { formatCount } from "@/utils/counts";

import { ContentCountGrid } from "./ContentCountGrid";

interface BackupResultProps {
  summary: BackupSummary;
  onRepeat: () => void;
}

// The share sheet does not report whether the user saved the file, so no text claims that.
export function BackupResult({ summary, onRepeat }: BackupResultProps) {
  return (
    <StatusMessage
      icon="check"
      tone="success"
      title="Backup file made"
      message="Check that it arrived where you sent it. If you didn't save or send it, you have no copy yet."
    >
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
            {summary.fileName}
          </Text>
          <ContentCountGrid counts={summary.counts} />
        </Card>
      </View>
      <Button label="Make the file again" variant="link" onPress={onRepeat} />
    </StatusMessage>
  );
}
