// PLACEHOLDER
import { Header } from "@/components/ui/Header";
import type { RootScreenProps } from "@/types/routes";

export function CopyPeopleScreen({ navigation }: RootScreenProps<"CopyPeople">) {
  return <Header title="CopyPeople" onBack={navigation.goBack} />;
}
