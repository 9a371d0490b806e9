import MaterialIcons from "@expo/vector-icons/MaterialIcons";

import { useTheme } from "@/context/ThemeContext";
import type { ColorToken } from "@/lib/theme/palettes";
import type { IconName } from "@/types/icons";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 24, color = "textPrimary" }: IconProps) {
  const { colors } = useTheme();
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
