import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { StatsRow } from "@/components/ui/StatsRow";
import type { Insights } from "@/lib/analysis/computeInsights";
import type { PersonPair } from "@/types/entities";
import { pluralizeNoun } from "@/utils/counts";

import { KeyPersonRow, UnconnectedPersonRow } from "./InsightRows";
import { InsightSection } from "./InsightSection";
import { SuggestedPairRow } from "./SuggestedPairRow";

interface InsightListProps {
  insights: Insights;
  suggestedGroupsSection: ReactNode;
  areSuggestionsFirst: boolean;
  onPersonPress: (personId: string) => void;
  onConnect: (pair: PersonPair) => void;
}

export function InsightList({
  insights,
  suggestedGroupsSection,
  areSuggestionsFirst,
  onPersonPress,
  onConnect,
}: InsightListProps) {
  const { people, connections, groups } = insights.content;
  return (
    <ScrollView contentContainerClassName="gap-2 p-4">
      <StatsRow
        stats={[
          { count: people.length, label: pluralizeNoun(people.length, "person", "people") },
          { count: connections.length, label: pluralizeNoun(connections.length, "connection") },
          { count: groups.length, label: pluralizeNoun(groups.length, "group") },
        ]}
      />
      {areSuggestionsFirst && suggestedGroupsSection}
      <InsightSection
        title="Key people"
        items={insights.keyPeople}
        emptyMessage="People appear here when they are the link between others."
        renderRow={(keyPerson) => (
          <KeyPersonRow key={keyPerson.person.id} {...keyPerson} onPress={onPersonPress} />
        )}
      />
      {!areSuggestionsFirst && suggestedGroupsSection}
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
        title="Unconnected"
        items={insights.unconnectedPeople}
        emptyMessage="Everyone is connected to someone."
        renderRow={(person) => (
          <UnconnectedPersonRow key={person.id} person={person} onPress={onPersonPress} />
        )}
      />
    </ScrollView>
  );
}
