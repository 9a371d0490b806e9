import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { ContentCounts } from "@/lib/backup/contents";

import { ContentCountGrid } from "./ContentCountGrid";

export function RestoreResult({ counts }: { counts: ContentCounts }) {
  return (
    <StatusMessage
      icon="check"
      tone="success"
      title="Backup restored"
      message="All of this is now on this phone. Keep the file in case you need it again."
    >
      <View className="self-stretch">
        <Card>
          <ContentCountGrid counts={counts} />
        </Card>
      </View>
    </StatusMessage>
  );
}
