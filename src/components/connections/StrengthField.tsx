import { useController, type Control } from "react-hook-form";
import { Pressable, View } from "react-native";

import { Switch } from "@/components/ui/Switch";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { ConnectionFormValues } from "@/lib/validation/connectionSchema";

interface SwitchCaptionProps {
  text: string;
  isCurrent: boolean;
  onPress: () => void;
}

/** Hidden from screen readers, which use the switch. */
function SwitchCaption({ text, isCurrent, onPress }: SwitchCaptionProps) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
      onPress={onPress}
    >
      <Text
        variant="label"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        className={isCurrent ? "text-textPrimary" : "text-textSecondary"}
      >
        {text}
      </Text>
    </Pressable>
  );
}

export function StrengthField({ control }: { control: Control<ConnectionFormValues> }) {
  const { field } = useController({ control, name: "strength" });
  const isStrong = field.value === "strong";

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Text variant="row">Strength</Text>
        <Text variant="secondary">Drawn as a {isStrong ? "solid" : "dashed"} line</Text>
      </View>
      <SwitchCaption text="Weak" isCurrent={!isStrong} onPress={() => field.onChange("weak")} />
      <Switch
        label="Strong connection"
        isOn={isStrong}
        onChange={(isOn) => field.onChange(isOn ? "strong" : "weak")}
      />
      <SwitchCaption text="Strong" isCurrent={isStrong} onPress={() => field.onChange("strong")} />
    </View>
  );
}
