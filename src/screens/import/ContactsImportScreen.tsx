// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function ContactsImportScreen({ navigation }: RootScreenProps<"ContactsImport">) {
  return <Header title="ContactsImport" onBack={navigation.goBack} />;
}
