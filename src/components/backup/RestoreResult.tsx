import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { ContentCounts } from "@/lib/backup/contents";

import { ContentCountGrid } from "./ContentCountGrid";

const TITLE = "Backup restored";

export function RestoreResult({ counts }: { counts: ContentCounts }) {
  useAnnouncement(TITLE);
  return (
    <StatusMessage
      icon="check"
      tone="success"
      title={TITLE}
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
