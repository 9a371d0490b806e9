// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { NetworksScreenProps } from "@/types/routes";

export function ProfileScreen({ navigation }: NetworksScreenProps<"Profile">) {
  return <Header title="Profile" onBack={navigation.goBack} />;
}
