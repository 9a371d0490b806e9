import { ConnectionPreview } from "@/components/connections/ConnectionPreview";
import { StrengthField } from "@/components/connections/StrengthField";
import { TypeField } from "@/components/connections/TypeField";
import { EditorSheet } from "@/components/layout/EditorSheet";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { useSnackbar } from "@/context/SnackbarContext";
import { useConnectionForm } from "@/hooks/connections/useConnectionForm";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { MAX_CONNECTION_LABEL_LENGTH } from "@/lib/model/limits";
import { selectPairConnection } from "@/redux/selectors/connectionSelectors";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { deleteConnections, updateConnection } from "@/redux/slices/connectionsSlice";
import { setLastUsedTypeId } from "@/redux/slices/sessionSlice";
import { createConnections, insertConnections } from "@/redux/thunks/connectionThunks";
import type { Connection, ConnectionDetails } from "@/types/entities";
import type { RootScreenProps } from "@/types/routes";

export function ConnectionEditorScreen({ navigation, route }: RootScreenProps<"ConnectionEditor">) {
  const { networkId, aId, bId } = route.params;
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const peopleById = useAppSelector(selectPeopleById);
  const connection = useAppSelector((state) => selectPairConnection(state, { aId, bId }));
  const { control, formState, handleSubmit } = useConnectionForm(connection);
  const finishEditing = useEditorExit(formState.isDirty);

  function saveConnection(details: ConnectionDetails) {
    if (connection) dispatch(updateConnection({ id: connection.id, changes: details }));
    else dispatch(createConnections(networkId, [{ aId, bId, ...details }]));
    dispatch(setLastUsedTypeId(details.typeId));
  }

  function deleteConnection(deletedConnection: Connection) {
    dispatch(deleteConnections([deletedConnection.id]));
    showSnackbar({
      message: "Connection deleted",
      onUndo: () => dispatch(insertConnections([deletedConnection])),
    });
  }

  const submitForm = handleSubmit((details) => finishEditing(() => saveConnection(details)));

  return (
    <EditorSheet title="Connection" onCancel={navigation.goBack} onSave={submitForm}>
      <ConnectionPreview people={[peopleById[aId], peopleById[bId]]} control={control} />
      <TypeField control={control} />
      <StrengthField control={control} />
      <FormTextField
        control={control}
        name="label"
        label="Label (optional)"
        placeholder="cousin, mentor, met at university…"
        counterLimit={MAX_CONNECTION_LABEL_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
      />
      {connection && (
        <Button
          label="Delete connection"
          icon="link-off"
          variant="destructive"
          onPress={() => finishEditing(() => deleteConnection(connection))}
        />
      )}
    </EditorSheet>
  );
}
