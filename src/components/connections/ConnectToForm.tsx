import { useCallback, useState } from "react";
import { Keyboard, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { useBulkConnectionSave } from "@/hooks/connections/useBulkConnectionSave";
import { useConnectionForm } from "@/hooks/connections/useConnectionForm";
import { useRoleCycleError } from "@/hooks/connections/useRoleCycleError";
import { useTargetPicker } from "@/hooks/connections/useTargetPicker";
import { useBackPress } from "@/hooks/useBackPress";
import { formatSentenceNames } from "@/lib/people/sentenceNames";
import { connectPersonToMany } from "@/redux/thunks/bulkConnectionThunks";
import type { Person } from "@/types/entities";
import { formatPersonCount } from "@/utils/counts";

import { BulkConnectionSheet } from "./BulkConnectionSheet";
import { RoleField } from "./RoleField";
import { TargetList } from "./TargetList";

/** Takes the people to connect `person` to, and then, in a sheet, the values of the connections. */
export function ConnectToForm({ person, onClose }: { person: Person; onClose: () => void }) {
  const picker = useTargetPicker(person, false);
  const { targets } = picker;
  const form = useConnectionForm();
  const roleError = useRoleCycleError(
    person.networkId,
    form.relativeRole,
    targets.map((target) => [target, person]),
  );
  const saveConnections = useBulkConnectionSave(form.isDirty || targets.length > 0);
  const [personName, ...targetNames] = formatSentenceNames([person, ...targets]);

  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = useCallback(() => setIsSheetOpen(false), []);
  useBackPress(isSheetOpen, closeSheet);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  const header = <Header title={`Connect ${personName} to…`} onClose={onClose} />;
  const footer = (
    <Button
      label={picker.canSave ? `Continue with ${formatPersonCount(targets.length)}` : "Continue"}
      isDisabled={!picker.canSave}
      onPress={openSheet}
    />
  );
  const roleField = (
    <RoleField
      label={`${targets.length === 1 ? targetNames[0] : "Each"} is ${personName}'s…`}
      value={form.relativeRole}
      error={roleError}
      onChange={form.setRelativeRole}
    />
  );

  return (
    <>
      <View className="flex-1" aria-hidden={isSheetOpen} collapsable={false}>
        <Screen header={header} footer={footer}>
          <TargetList picker={picker} />
        </Screen>
      </View>
      {isSheetOpen && (
        <View className="absolute inset-0">
          <BulkConnectionSheet
            people={targets}
            summary={`will be connected to ${person.name}`}
            control={form.control}
            roleField={roleField}
            isSaveDisabled={roleError !== undefined}
            onCancel={closeSheet}
            onSave={form.createSubmitHandler((details) =>
              saveConnections(connectPersonToMany(person, targets, details, form.relativeRole)),
            )}
          />
        </View>
      )}
    </>
  );
}
