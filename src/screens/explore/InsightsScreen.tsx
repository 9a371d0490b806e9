import { InsightList } from "@/components/explore/insights/InsightList";
import { InsightsEmptyState } from "@/components/explore/insights/InsightsEmptyState";
import { SuggestedGroupsSection } from "@/components/explore/insights/SuggestedGroupsSection";
import { Screen } from "@/components/layout/Screen";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useInsights } from "@/hooks/explore/useInsights";
import { useSaveSuggestions } from "@/hooks/explore/useSaveSuggestions";
import { useAutoLayout } from "@/hooks/graph/useAutoLayout";
import type { NetworksScreenProps } from "@/types/routes";

export function InsightsScreen({ navigation, route }: NetworksScreenProps<"Insights">) {
  const { networkId } = route.params;
  const { insights, progress } = useInsights(networkId);
  const { hasNewGroups, saveSuggestions } = useSaveSuggestions(networkId);
  const autoLayout = useAutoLayout(networkId, () => navigation.popTo("Graph", { networkId }));

  function renderContent() {
    if (autoLayout.progress !== undefined) {
      return (
        <TaskProgress
          icon="auto-awesome"
          title="Arranging…"
          fraction={autoLayout.progress}
          onCancel={autoLayout.cancelLayout}
        />
      );
    }
    if (!insights) {
      return (
        <TaskProgress
          icon="insights"
          title="Finding groups…"
          fraction={progress}
          onCancel={navigation.goBack}
        />
      );
    }
    const { people, connections, groups } = insights.content;
    if (connections.length + groups.length + insights.suggestedGroups.length === 0) {
      return (
        <InsightsEmptyState
          networkId={networkId}
          personCount={people.length}
          onBack={navigation.goBack}
        />
      );
    }
    return (
      <InsightList
        insights={insights}
        suggestedGroupsSection={
          <SuggestedGroupsSection
            networkId={networkId}
            suggestions={insights.suggestedGroups}
            hasGroups={groups.length > 0}
            onSave={saveSuggestions}
            onArrange={hasNewGroups ? autoLayout.startLayout : undefined}
          />
        }
        areSuggestionsFirst={insights.suggestedGroups.length > 0 || hasNewGroups}
        onPersonPress={(personId) => navigation.navigate("Profile", { networkId, personId })}
        onConnect={(pair) => navigation.navigate("ConnectionEditor", { networkId, ...pair })}
      />
    );
  }

  return (
    <Screen header={<Header title="Insights" onBack={navigation.goBack} />}>
      {renderContent()}
    </Screen>
  );
}
