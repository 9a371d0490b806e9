import { Screen } from "@/components/layout/Screen";
import { Header } from "@/components/ui/Header";
import type { NetworksScreenProps } from "@/types/routes";

export function TreeScreen({ navigation }: NetworksScreenProps<"Tree">) {
  return <Screen header={<Header title="Tree" onBack={navigation.goBack} />}>{null}</Screen>;
}
