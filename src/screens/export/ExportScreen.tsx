// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function ExportScreen({ navigation }: RootScreenProps<"Export">) {
  return <Header title="Export" onBack={navigation.goBack} />;
}
