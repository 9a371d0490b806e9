import { View } from "react-native";

import { PersonAvatar } from "@/components/people/PersonAvatar";
import { Card } from "@/components/ui/Card";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import type { RowPreview } from "@/lib/import/table/previewFirstRow";
import { isolateDirection } from "@/utils/textDirection";

const AVATAR_SIZE = 48;
const SKIPPED_ROW = { names: ["Nobody"], details: "This row has no name yet." };

/** `preview` is undefined for a row that cannot be imported. */
export function FirstRowCard({ preview }: { preview: RowPreview | undefined }) {
  const { names, details } = preview ?? SKIPPED_ROW;
  return (
    <Card>
      <View accessible className="gap-2 px-4 py-3">
        <Text variant="caption">The first row becomes</Text>
        <View className="flex-row items-center gap-3">
          {preview?.names.length === 1 ? (
            <PersonAvatar person={{ id: names[0], name: names[0] }} size={AVATAR_SIZE} />
          ) : (
            <IconDisc icon={preview ? "link" : "person-outline"} size={AVATAR_SIZE} />
          )}
          <View className="flex-1">
            <Text variant="row" numberOfLines={2}>
              {names.map(isolateDirection).join(" – ")}
            </Text>
            {details !== "" && (
              <Text variant="secondary" numberOfLines={2}>
                {details}
              </Text>
            )}
          </View>
        </View>
      </View>
    </Card>
  );
}
