// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function BackupScreen({ navigation }: RootScreenProps<"Backup">) {
  return <Header title="Backup" onBack={navigation.goBack} />;
}
