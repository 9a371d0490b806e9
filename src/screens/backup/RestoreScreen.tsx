// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function RestoreScreen({ navigation }: RootScreenProps<"Restore">) {
  return <Header title="Restore" onBack={navigation.goBack} />;
}
