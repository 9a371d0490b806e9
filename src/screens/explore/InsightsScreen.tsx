// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { NetworksScreenProps } from "@/types/routes";

export function InsightsScreen({ navigation }: NetworksScreenProps<"Insights">) {
  return <Header title="Insights" onBack={navigation.goBack} />;
}
