// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function MergeScreen({ navigation }: RootScreenProps<"Merge">) {
  return <Header title="Merge" onBack={navigation.goBack} />;
}
