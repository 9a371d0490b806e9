import { InsightList } from "@/components/explore/insights/InsightList";
import { InsightsEmptyState } from "@/components/explore/insights/InsightsEmptyState";
import { Screen } from "@/components/layout/Screen";
import { Header } from "@/components/ui/Header";
import { TaskProgress } from "@/components/ui/TaskProgress";
import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import { useInsights } from "@/hooks/explore/useInsights";
import type { Group } from "@/lib/analysis/createGroups";
import type { NetworksScreenProps } from "@/types/routes";

export function InsightsScreen({ navigation, route }: NetworksScreenProps<"Insights">) {
  const { networkId } = route.params;
  const openHighlight = useGraphHighlight(networkId);
  const { insights, progress } = useInsights(networkId);

  function highlightGroup({ name, members }: Group) {
    const personIds = members.map((member) => member.id);
    openHighlight({ kind: "group", name, personIds });
  }

  function renderContent() {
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
    if (insights.connectionCount === 0) {
      return (
        <InsightsEmptyState
          networkId={networkId}
          personCount={insights.personCount}
          onBack={navigation.goBack}
        />
      );
    }
    return (
      <InsightList
        insights={insights}
        onPersonPress={(personId) => navigation.navigate("Profile", { networkId, personId })}
        onGroupPress={highlightGroup}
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
