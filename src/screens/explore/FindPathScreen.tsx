// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function FindPathScreen({ navigation }: RootScreenProps<"FindPath">) {
  return <Header title="FindPath" onBack={navigation.goBack} />;
}
