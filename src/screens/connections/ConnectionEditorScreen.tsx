import { ConnectionFields } from "@/components/connections/ConnectionFields";
import { ConnectionPreview } from "@/components/connections/ConnectionPreview";
import { RoleField } from "@/components/connections/RoleField";
import { EditorSheet } from "@/components/layout/EditorSheet";
import { Button } from "@/components/ui/Button";
import { useSnackbar } from "@/context/SnackbarContext";
import { useConnectionForm } from "@/hooks/connections/useConnectionForm";
import { useRoleCycleError } from "@/hooks/connections/useRoleCycleError";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { createConnectionRole, getRelativeRole } from "@/lib/model/roles";
import { formatSentenceNames } from "@/lib/people/sentenceNames";
import { selectPairConnection } from "@/redux/selectors/connectionSelectors";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { deleteConnection, saveConnection } from "@/redux/thunks/connectionThunks";
import type { Connection, Person } from "@/types/entities";
import type { RootScreenProps } from "@/types/routes";

export function ConnectionEditorScreen({ navigation, route }: RootScreenProps<"ConnectionEditor">) {
  const { networkId, aId, bId } = route.params;
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const peopleById = useAppSelector((state) => selectPeopleById(state, networkId));
  const connection = useAppSelector((state) =>
    selectPairConnection(state, networkId, { aId, bId }),
  );
  const people: [Person, Person] = [peopleById[aId], peopleById[bId]];
  const [aName, bName] = formatSentenceNames(people);
  const form = useConnectionForm(connection, connection && getRelativeRole(connection, aId));
  const roleError = useRoleCycleError(networkId, form.relativeRole, [people]);
  const finishEditing = useEditorExit(form.isDirty);

  function disconnectPair(deletedConnection: Connection) {
    dispatch(deleteConnection(deletedConnection));
    showSnackbar({ message: "Connection deleted", canUndo: true });
  }

  const submitForm = form.createSubmitHandler((details) => {
    const draft = { aId, bId, ...details, ...createConnectionRole(form.relativeRole, aId, bId) };
    finishEditing(() => dispatch(saveConnection(networkId, draft)));
  });

  return (
    <EditorSheet
      title="Connection"
      isSaveDisabled={roleError !== undefined}
      onCancel={navigation.goBack}
      onSave={submitForm}
    >
      <ConnectionPreview people={people} control={form.control} />
      <RoleField
        label={`${aName} is ${bName}'s…`}
        value={form.relativeRole}
        error={roleError}
        onChange={form.setRelativeRole}
      />
      <ConnectionFields control={form.control} />
      {connection && (
        <Button
          label="Delete connection"
          icon="link-off"
          variant="destructive"
          onPress={() => finishEditing(() => disconnectPair(connection))}
        />
      )}
    </EditorSheet>
  );
}
