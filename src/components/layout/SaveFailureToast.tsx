import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch } from "@/hooks/useStore";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";

export function SaveFailureToast() {
  const dispatch = useAppDispatch();
  useAnnouncement("Couldn't save. Your changes are still here.");

  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-dangerBorder bg-dangerBackground px-3 py-2.5">
      <Icon name="error-outline" color="danger" />
      <View role="alert" accessible className="flex-1">
        <Text variant="row" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {"Couldn't save"}
        </Text>
        <Text
          variant="secondary"
          className="text-textLabel"
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          Your changes are still here.
        </Text>
      </View>
      <Button
        label="Retry"
        variant="plain"
        size="small"
        onPress={() => dispatch(saveUnsavedChanges())}
      />
    </View>
  );
}
