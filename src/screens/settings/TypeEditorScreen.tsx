import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { ConnectionLine } from "@/components/connections/ConnectionLine";
import { EditorScreen } from "@/components/layout/EditorScreen";
import { DeleteTypeButton } from "@/components/settings/DeleteTypeButton";
import { ColorSwatches } from "@/components/ui/ColorSwatches";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/ThemeContext";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { MAX_TYPE_NAME_LENGTH } from "@/lib/model/limits";
import { suggestTypeColor, TYPE_PALETTE } from "@/lib/model/relationshipTypes";
import { createUniqueTypeSchema, type TypeDetails } from "@/lib/validation/relationshipTypeSchema";
import { selectRelationshipTypes } from "@/redux/selectors/relationshipTypeSelectors";
import { updateRelationshipType } from "@/redux/slices/relationshipTypesSlice";
import {
  createRelationshipType,
  deleteRelationshipType,
} from "@/redux/thunks/relationshipTypeThunks";
import type { RootScreenProps } from "@/types/routes";

export function TypeEditorScreen({ navigation, route }: RootScreenProps<"TypeEditor">) {
  const { typeId } = route.params;
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const types = useAppSelector(selectRelationshipTypes);
  const type = types.find(({ id }) => id === typeId);
  const schema = createUniqueTypeSchema(types.filter(({ id }) => id !== typeId));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: type?.name ?? "", colorHex: type?.colorHex ?? suggestTypeColor(types) },
  });
  const [name, hexText] = useWatch({ control, name: ["name", "colorHex"] });
  const colorHex = schema.shape.colorHex.safeParse(hexText).data;
  const finishEditing = useEditorExit(formState.isDirty);

  function saveType(details: TypeDetails) {
    if (type) dispatch(updateRelationshipType({ ...details, id: type.id }));
    else dispatch(createRelationshipType(details));
  }

  const submitForm = handleSubmit((details) => finishEditing(() => saveType(details)));

  return (
    <EditorScreen
      title={typeId ? "Edit type" : "New type"}
      onCancel={navigation.goBack}
      onSave={submitForm}
    >
      <View className="flex-row px-8 py-2">
        <IconDisc icon="person" size={52} color="textSecondary" />
        <ConnectionLine color={colorHex ?? colors.border} strength="strong" label={name.trim()} />
        <IconDisc icon="person" size={52} color="textSecondary" />
      </View>
      {type?.builtIn ? (
        <View className="gap-1">
          <FieldLabel label="Name" />
          <Text variant="section">{type.name}</Text>
          <Text variant="secondary">
            A built-in type keeps its name. You can change its colour.
          </Text>
        </View>
      ) : (
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="Band, neighbour, client…"
          counterLimit={MAX_TYPE_NAME_LENGTH}
          autoFocus={!typeId}
          enterKeyHint="done"
        />
      )}
      <ColorSwatches
        palette={TYPE_PALETTE}
        selectedColor={colorHex}
        onSelect={(value) =>
          setValue("colorHex", value, { shouldDirty: true, shouldValidate: true })
        }
      />
      <FormTextField
        control={control}
        name="colorHex"
        label="Hex code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {type && !type.builtIn && (
        <DeleteTypeButton
          type={type}
          onDelete={() => finishEditing(() => dispatch(deleteRelationshipType(type)))}
        />
      )}
    </EditorScreen>
  );
}
