import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { IconDisc } from "@/components/ui/IconDisc";

export function NoConnectionsCard() {
  return (
    <View className="px-4 pb-4 pt-2">
      <Card>
        <CardRow
          leading={<IconDisc icon="link" color="textSecondary" />}
          title="No connections yet"
          subtitle="Add family or colleagues above, or tap “Connect to…” for anyone else."
        />
      </Card>
    </View>
  );
}
