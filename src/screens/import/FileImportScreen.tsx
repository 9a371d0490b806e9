// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function FileImportScreen({ navigation }: RootScreenProps<"FileImport">) {
  return <Header title="FileImport" onBack={navigation.goBack} />;
}
