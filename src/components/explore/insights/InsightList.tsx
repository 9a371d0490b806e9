import { ScrollView } from "react-native";

import { StatsRow } from "@/components/ui/StatsRow";
import type { Insights } from "@/lib/analysis/computeInsights";
import type { Group } from "@/lib/analysis/createGroups";
import type { PersonPair } from "@/types/entities";
import { pluralizeNoun } from "@/utils/counts";

import { GroupRow, KeyPersonRow, UnconnectedPersonRow } from "./InsightRows";
import { InsightSection } from "./InsightSection";
import { SuggestedPairRow } from "./SuggestedPairRow";

interface InsightListProps {
  insights: Insights;
  onPersonPress: (personId: string) => void;
  onGroupPress: (group: Group) => void;
  onConnect: (pair: PersonPair) => void;
}

export function InsightList({
  insights,
  onPersonPress,
  onGroupPress,
  onConnect,
}: InsightListProps) {
  const { personCount, connectionCount, groups } = insights;
  return (
    <ScrollView contentContainerClassName="gap-2 p-4">
      <StatsRow
        stats={[
          { count: personCount, label: pluralizeNoun(personCount, "person", "people") },
          { count: connectionCount, label: pluralizeNoun(connectionCount, "connection") },
          { count: groups.length, label: pluralizeNoun(groups.length, "group") },
        ]}
      />
      <InsightSection
        title="Key people"
        items={insights.keyPeople}
        emptyMessage="Nobody links one group to another yet."
        renderRow={(keyPerson) => (
          <KeyPersonRow key={keyPerson.person.id} {...keyPerson} onPress={onPersonPress} />
        )}
      />
      <InsightSection
        title="Groups"
        items={groups}
        renderRow={(group) => (
          <GroupRow key={group.members[0].id} group={group} onPress={onGroupPress} />
        )}
      />
      <InsightSection
        title="May know each other"
        items={insights.suggestedPairs}
        emptyMessage="People appear here when they know two or more of the same people."
        renderRow={(pair) => (
          <SuggestedPairRow
            key={pair.people.map((person) => person.id).join()}
            {...pair}
            onConnect={onConnect}
          />
        )}
      />
      <InsightSection
        title="No connections yet"
        items={insights.unconnectedPeople}
        emptyMessage="Everyone is connected to someone."
        renderRow={(person) => (
          <UnconnectedPersonRow key={person.id} person={person} onPress={onPersonPress} />
        )}
      />
    </ScrollView>
  );
}
