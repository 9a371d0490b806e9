import { View } from "react-native";

import { DetailRow } from "@/components/profile/DetailRow";
import { NotesRow } from "@/components/profile/NotesRow";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatsRow } from "@/components/ui/StatsRow";
import type { MergePlan } from "@/lib/merge/planMerge";
import { pluralizeNoun } from "@/utils/counts";

/** The details and counts of the person that results from `plan`. */
export function MergeResult({ plan: { draft, connectionCount } }: { plan: MergePlan }) {
  const { name, workplace, phone, address, notes, photoUris } = draft;

  return (
    <View>
      <SectionHeader title="After the merge" />
      <View className="gap-2">
        <StatsRow
          stats={[
            { count: connectionCount, label: pluralizeNoun(connectionCount, "connection") },
            { count: photoUris.length, label: pluralizeNoun(photoUris.length, "photo") },
          ]}
        />
        <Card>
          <DetailRow label="Name" value={name} />
          {workplace !== undefined && <DetailRow label="Workplace" value={workplace} />}
          {phone !== undefined && <DetailRow label="Phone" value={phone} />}
          {address !== undefined && <DetailRow label="Address" value={address} />}
          {notes !== undefined && <NotesRow notes={notes} />}
        </Card>
      </View>
    </View>
  );
}
