import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FieldError } from "@/components/ui/FieldError";
import { Header } from "@/components/ui/Header";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { useBulkConnectionSave } from "@/hooks/connections/useBulkConnectionSave";
import { useCoParents } from "@/hooks/connections/useCoParents";
import { useRoleCycleError } from "@/hooks/connections/useRoleCycleError";
import { useTargetPicker } from "@/hooks/connections/useTargetPicker";
import { getRolePlural } from "@/lib/people/roleTexts";
import { formatPersonList, formatSentenceNames } from "@/lib/people/sentenceNames";
import { addRelatives } from "@/redux/thunks/bulkConnectionThunks";
import type { Person, RelativeRole } from "@/types/entities";

import { TargetList } from "./TargetList";

interface CoParentSwitchProps {
  name: string;
  isOn: boolean;
  onChange: () => void;
}

function CoParentSwitch({ name, isOn, onChange }: CoParentSwitchProps) {
  const label = `Also ${name}'s child`;
  return (
    <View className="flex-row items-center gap-3">
      <Text className="flex-1" numberOfLines={2}>
        {label}
      </Text>
      <Switch label={label} isOn={isOn} onChange={onChange} />
    </View>
  );
}

interface AddRelativesFormProps {
  person: Person;
  relativeRole: RelativeRole;
  onClose: () => void;
}

/** Takes the people who are the `relativeRole` of `person`, and saves without a further step. */
export function AddRelativesForm({ person, relativeRole, onClose }: AddRelativesFormProps) {
  const picker = useTargetPicker(person, true);
  const { targets } = picker;
  const { candidates, coParents, toggleCoParent } = useCoParents(person, relativeRole);
  const pairWithTargets = (other: Person) => targets.map((target) => [target, other] as const);
  const personError = useRoleCycleError(person.networkId, relativeRole, pairWithTargets(person));
  const coParentError = useRoleCycleError(
    person.networkId,
    "child",
    coParents.flatMap(pairWithTargets),
  );
  const roleError = personError ?? coParentError;
  const saveConnections = useBulkConnectionSave(targets.length > 0);
  const [personName, ...candidateNames] = formatSentenceNames([person, ...candidates]);

  const header = (
    <Header
      title={`Add ${personName}'s ${getRolePlural(relativeRole)}`}
      subtitle={
        targets.length > 0
          ? formatPersonList(targets)
          : "Tick people, or type a name and press Return"
      }
      onClose={onClose}
    />
  );
  const footer = (
    <View className="gap-2">
      {roleError !== undefined && <FieldError message={roleError} />}
      {candidates.map((candidate, index) => (
        <CoParentSwitch
          key={candidate.id}
          name={candidateNames[index]}
          isOn={coParents.includes(candidate)}
          onChange={() => toggleCoParent(candidate.id)}
        />
      ))}
      <Button
        label="Save"
        isDisabled={!picker.canSave || roleError !== undefined}
        onPress={() => saveConnections(addRelatives(person, targets, relativeRole, coParents))}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <TargetList picker={picker} shouldFocusSearch />
    </Screen>
  );
}
