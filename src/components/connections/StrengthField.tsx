import { useController, type Control } from "react-hook-form";
import { View } from "react-native";

import { Switch } from "@/components/ui/Switch";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { ConnectionDetails } from "@/types/entities";

function SwitchCaption({ text, isCurrent }: { text: string; isCurrent: boolean }) {
  return (
    <Text
      aria-hidden
      variant="label"
      maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      className={isCurrent ? "text-textPrimary" : "text-textSecondary"}
    >
      {text}
    </Text>
  );
}

export function StrengthField({ control }: { control: Control<ConnectionDetails> }) {
  const { field } = useController({ control, name: "strength" });
  const isStrong = field.value === "strong";

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="row">Strength</Text>
        <Text variant="secondary">Drawn as a {isStrong ? "solid" : "dashed"} line</Text>
      </View>
      <SwitchCaption text="Weak" isCurrent={!isStrong} />
      <Switch
        label="Strong connection"
        isOn={isStrong}
        onChange={(isOn) => field.onChange(isOn ? "strong" : "weak")}
      />
      <SwitchCaption text="Strong" isCurrent={isStrong} />
    </View>
  );
}
