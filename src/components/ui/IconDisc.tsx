import { View } from "react-native";

import type { ColorToken } from "@/lib/theme/palettes";
import type { IconName } from "@/types/icons";

import { Icon } from "./Icon";

interface IconDiscProps {
  icon: IconName;
  size?: number;
  color?: ColorToken;
}

export function IconDisc({ icon, size = 40, color }: IconDiscProps) {
  return (
    <View
      className="items-center justify-center rounded-full border border-divider bg-inputBackground"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
