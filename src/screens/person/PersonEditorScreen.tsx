// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function PersonEditorScreen({ navigation }: RootScreenProps<"PersonEditor">) {
  return <Header title="PersonEditor" onBack={navigation.goBack} />;
}
