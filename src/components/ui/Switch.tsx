import { Pressable } from "react-native";
import { Switch as PaperSwitch } from "react-native-paper";

import { useTheme } from "@/context/ThemeContext";

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A native switch is about 30 pt high, so a Pressable around it supplies a 44 pt touch target. */
export function Switch({ label, isOn, onChange }: SwitchProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      className="min-h-11 min-w-11 items-center justify-center"
      onPress={() => onChange(!isOn)}
    >
      <PaperSwitch
        accessible
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        color={colors.onFill}
        thumbColor={colors.onFill}
        trackColor={{ true: colors.buttonBackground, false: colors.border }}
        ios_backgroundColor={colors.border}
      />
    </Pressable>
  );
}
