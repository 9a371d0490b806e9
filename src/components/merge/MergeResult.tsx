import { View } from "react-native";

import { DetailRow } from "@/components/profile/DetailRow";
import { NotesRow } from "@/components/profile/NotesRow";
import { Card } from "@/components/ui/Card";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatsRow } from "@/components/ui/StatsRow";
import { useAppSelector } from "@/hooks/useStore";
import type { MergePlan } from "@/lib/merge/planMerge";
import { PERSON_FIELD_NAMES, PERSON_FIELDS } from "@/lib/model/personFields";
import { selectGroupsById } from "@/redux/selectors/groupSelectors";
import { pluralizeNoun } from "@/utils/counts";

/** The details and counts of the person that results from `plan`. */
export function MergeResult({ plan }: { plan: MergePlan }) {
  const { draft, connectionCount, keptPerson } = plan;
  const groupsById = useAppSelector((state) => selectGroupsById(state, keptPerson.networkId));
  const { photoUris, groupIds, notes } = draft;
  const groupNames = groupIds.map((groupId) => groupsById[groupId].name);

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
          {PERSON_FIELD_NAMES.map((fieldName) => {
            const value = draft[fieldName];
            if (fieldName === "notes" || value === undefined) return null;
            return (
              <DetailRow key={fieldName} label={PERSON_FIELDS[fieldName].label} value={value} />
            );
          })}
          {groupNames.length > 0 && <DetailRow label="Groups" value={groupNames.join(", ")} />}
          {notes !== undefined && <NotesRow notes={notes} />}
        </Card>
      </View>
    </View>
  );
}
