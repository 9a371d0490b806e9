import { Switch as PaperSwitch } from "react-native-paper";

import { useTheme } from "@/context/ThemeContext";

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <PaperSwitch
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      color={colors.onFill}
      thumbColor={colors.onFill}
      trackColor={{ true: colors.buttonBackground, false: colors.border }}
      ios_backgroundColor={colors.border}
    />
  );
}
