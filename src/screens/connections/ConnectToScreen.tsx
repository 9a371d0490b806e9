// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function ConnectToScreen({ navigation }: RootScreenProps<"ConnectTo">) {
  return <Header title="ConnectTo" onBack={navigation.goBack} />;
}
