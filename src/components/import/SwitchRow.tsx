import { useWindowDimensions, View } from "react-native";

import { IconDisc } from "@/components/ui/IconDisc";
import { Switch } from "@/components/ui/Switch";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { IconName } from "@/types/icons";

/** In a narrower window the icon would make both texts wrap. */
const MIN_WIDTH_FOR_ICON = 360;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** One choice of an import. It shares the screen with the list, so its text grows only a little. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps) {
  const { width } = useWindowDimensions();
  return (
    <View className="flex-row items-center gap-3">
      {width >= MIN_WIDTH_FOR_ICON && <IconDisc icon={icon} size={36} />}
      <View className="flex-1">
        <Text variant="row" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {title}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {subtitle}
        </Text>
      </View>
      <Switch label={title} isOn={isOn} onChange={onChange} />
    </View>
  );
}
