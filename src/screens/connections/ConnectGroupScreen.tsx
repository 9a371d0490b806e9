// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function ConnectGroupScreen({ navigation }: RootScreenProps<"ConnectGroup">) {
  return <Header title="ConnectGroup" onBack={navigation.goBack} />;
}
