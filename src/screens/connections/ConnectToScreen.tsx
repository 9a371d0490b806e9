import { AddRelativesForm } from "@/components/connections/AddRelativesForm";
import { ConnectToForm } from "@/components/connections/ConnectToForm";
import { useAppSelector } from "@/hooks/useStore";
import { selectPerson } from "@/redux/selectors/personSelectors";
import type { RootScreenProps } from "@/types/routes";

export function ConnectToScreen({ navigation, route }: RootScreenProps<"ConnectTo">) {
  const { networkId, personId, relativeRole } = route.params;
  const person = useAppSelector((state) => selectPerson(state, networkId, personId));
  if (!person) return null;

  if (relativeRole === undefined) {
    return <ConnectToForm person={person} onClose={navigation.goBack} />;
  }
  return (
    <AddRelativesForm person={person} relativeRole={relativeRole} onClose={navigation.goBack} />
  );
}
