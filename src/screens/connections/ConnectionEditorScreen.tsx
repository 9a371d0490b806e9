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
import { deleteConnection, saveConnection } from "@/redux/thunks/connectionThunks";
import type { Connection } from "@/types/entities";
import type { RootScreenProps } from "@/types/routes";

export function ConnectionEditorScreen({ navigation, route }: RootScreenProps<"ConnectionEditor">) {
  const { networkId, aId, bId } = route.params;
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const peopleById = useAppSelector((state) => selectPeopleById(state, networkId));
  const connection = useAppSelector((state) =>
    selectPairConnection(state, networkId, { aId, bId }),
  );
  const { control, formState, handleSubmit } = useConnectionForm(connection);
  const finishEditing = useEditorExit(formState.isDirty);

  function disconnectPair(deletedConnection: Connection) {
    dispatch(deleteConnection(deletedConnection));
    showSnackbar({ message: "Connection deleted", canUndo: true });
  }

  const submitForm = handleSubmit((details) =>
    finishEditing(() => dispatch(saveConnection(networkId, { aId, bId, ...details }))),
  );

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
          onPress={() => finishEditing(() => disconnectPair(connection))}
        />
      )}
    </EditorSheet>
  );
}
