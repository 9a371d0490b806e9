import { useState } from "react";

import { PersonGroupsField } from "@/components/groups/PersonGroupsField";
import { EditorScreen } from "@/components/layout/EditorScreen";
import { PersonFields } from "@/components/people/PersonFields";
import { PhotoField } from "@/components/photos/PhotoField";
import { useSnackbar } from "@/context/SnackbarContext";
import { usePersonForm } from "@/hooks/person/usePersonForm";
import { usePhotoDraft } from "@/hooks/person/usePhotoDraft";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppDispatch, useAppStore } from "@/hooks/useStore";
import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import type { PhotoSet } from "@/lib/model/photoSet";
import type { RootState } from "@/redux/rootReducer";
import { selectMergePlan } from "@/redux/selectors/mergeSelectors";
import { selectPerson } from "@/redux/selectors/personSelectors";
import { mergePeople } from "@/redux/thunks/mergeThunks";
import { createPerson, editPerson } from "@/redux/thunks/personThunks";
import type { PersonDetails, PersonDraft } from "@/types/entities";
import type { RootScreenProps, RootStackParams } from "@/types/routes";

type EditorParams = RootStackParams["PersonEditor"];

const BLANK_DRAFT: PersonDraft = { name: "", photoUris: [], mainPhotoIndex: 0, groupIds: [] };

function getInitialDraft(state: RootState, { networkId, personId, mergedPersonId }: EditorParams) {
  const mergePlan = selectMergePlan(state, networkId, personId, mergedPersonId);
  return mergePlan?.draft ?? selectPerson(state, networkId, personId) ?? BLANK_DRAFT;
}

function getTitle({ personId, mergedPersonId }: EditorParams): string {
  if (personId === undefined) return "New person";
  return mergedPersonId === undefined ? "Edit person" : "Merge people";
}

export function PersonEditorScreen({ navigation, route }: RootScreenProps<"PersonEditor">) {
  const { networkId, personId, mergedPersonId, recoveredDraft } = route.params;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { showSnackbar } = useSnackbar();
  const [initialDraft] = useState(
    () => recoveredDraft ?? getInitialDraft(store.getState(), route.params),
  );
  const form = usePersonForm(initialDraft);
  const [groupIds, setGroupIds] = useState(initialDraft.groupIds);
  const isRecovered = recoveredDraft !== undefined;
  const photoDraft = usePhotoDraft(initialDraft, {
    isRecovered,
    createEditorDraft: (photoSet) => ({
      networkId,
      personId,
      mergedPersonId,
      values: createDraft(form.getValues(), photoSet),
    }),
  });
  const areGroupsDirty = groupIds.join() !== initialDraft.groupIds.join();
  const finishEditing = useEditorExit(
    form.formState.isDirty || photoDraft.isDirty || areGroupsDirty || isRecovered,
  );

  function createDraft(
    details: PersonDetails,
    { photoUris, mainPhotoIndex }: PhotoSet,
  ): PersonDraft {
    const { sourceContactId } = initialDraft;
    return { ...details, photoUris, mainPhotoIndex, groupIds, sourceContactId };
  }

  function savePerson(details: PersonDetails) {
    const draft = createDraft(details, photoDraft);
    if (personId === undefined) {
      dispatch(createPerson(networkId, draft));
    } else if (mergedPersonId === undefined) {
      dispatch(editPerson(networkId, personId, draft));
    } else {
      dispatch(mergePeople(networkId, personId, mergedPersonId, draft));
      showSnackbar({ message: "Merged into one person", canUndo: true });
    }
  }

  return (
    <EditorScreen
      title={getTitle(route.params)}
      isSaveDisabled={photoDraft.pendingCount > 0 || photoDraft.photoUris.length > MAX_PHOTO_COUNT}
      onCancel={navigation.goBack}
      onSave={form.handleSubmit((details) => finishEditing(() => savePerson(details)))}
    >
      <PhotoField draft={photoDraft} />
      <PersonFields form={form} shouldFocusName={personId === undefined} />
      <PersonGroupsField networkId={networkId} groupIds={groupIds} onChange={setGroupIds} />
    </EditorScreen>
  );
}
