import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { IconDisc } from "@/components/ui/IconDisc";

export function NoConnectionsCard() {
  return (
    <View className="px-4 pb-4">
      <Card>
        <CardRow
          leading={<IconDisc icon="link" color="textSecondary" />}
          title="No connections yet"
          subtitle="Tap “Connect to…” to add the people they know."
        />
      </Card>
    </View>
  );
}
