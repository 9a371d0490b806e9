import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { EditorScreen } from "@/components/layout/EditorScreen";
import { NetworkIcon } from "@/components/networks/NetworkIcon";
import { FormTextField } from "@/components/ui/FormTextField";
import { SwatchGrid } from "@/components/ui/SwatchGrid";
import { Text } from "@/components/ui/Text";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { DEFAULT_NETWORK_ICON } from "@/lib/model/defaults";
import { MAX_NETWORK_NAME_LENGTH } from "@/lib/model/limits";
import { networkDetailsSchema, type NetworkDetails } from "@/lib/validation/networkSchema";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import { updateNetwork } from "@/redux/slices/networksSlice";
import { createNetwork } from "@/redux/thunks/networkThunks";
import type { RootScreenProps } from "@/types/routes";
import { truncateGraphemes } from "@/utils/graphemes";

const SUGGESTED_ICONS = [
  { name: "Dot", value: DEFAULT_NETWORK_ICON },
  { name: "Briefcase", value: "💼" },
  { name: "House", value: "🏠" },
  { name: "Herb", value: "🌿" },
  { name: "Graduation cap", value: "🎓" },
  { name: "Guitar", value: "🎸" },
  { name: "Football", value: "⚽" },
  { name: "Ring", value: "💍" },
  { name: "Aeroplane", value: "✈️" },
  { name: "School", value: "🏫" },
  { name: "Rocket", value: "🚀" },
  { name: "Books", value: "📚" },
];

function renderIconSwatch(icon: string) {
  return (
    <View className="flex-1 items-center justify-center rounded-full bg-inputBackground">
      <Text className="text-2xl" allowFontScaling={false}>
        {icon}
      </Text>
    </View>
  );
}

export function NetworkEditorScreen({ navigation, route }: RootScreenProps<"NetworkEditor">) {
  const dispatch = useAppDispatch();
  const network = useAppSelector((state) => selectNetwork(state, route.params.networkId));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(networkDetailsSchema),
    defaultValues: { name: network?.name ?? "", icon: network?.icon ?? DEFAULT_NETWORK_ICON },
  });
  const icon = useWatch({ control, name: "icon" }).trim() || DEFAULT_NETWORK_ICON;
  const finishEditing = useEditorExit(formState.isDirty);

  function saveNetwork(details: NetworkDetails) {
    if (network) dispatch(updateNetwork({ id: network.id, changes: details }));
    else dispatch(createNetwork(details));
  }

  const submitForm = handleSubmit((details) => finishEditing(() => saveNetwork(details)));

  return (
    <EditorScreen
      title={network ? "Edit network" : "New network"}
      onCancel={navigation.goBack}
      onSave={submitForm}
    >
      <View className="items-center pt-2">
        <NetworkIcon icon={truncateGraphemes(icon, 1)} size={96} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Work, family, book club…"
        counterLimit={MAX_NETWORK_NAME_LENGTH}
        autoFocus={!network}
        enterKeyHint="done"
      />
      <SwatchGrid
        label="Icon"
        options={SUGGESTED_ICONS}
        selectedValue={icon}
        renderSwatch={renderIconSwatch}
        onSelect={(value) => setValue("icon", value, { shouldDirty: true, shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="icon"
        label="Or type any emoji or character"
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        style={{ width: 80, textAlign: "center" }}
      />
    </EditorScreen>
  );
}
