import { View } from "react-native";

import { Text } from "@/components/ui/Text";

export function NetworkIcon({ icon, size = 48 }: { icon: string; size?: number }) {
  return (
    <View
      role="img"
      aria-hidden
      className="items-center justify-center rounded-full bg-inputBackground"
      style={{ width: size, height: size }}
    >
      <Text allowFontScaling={false} style={{ fontSize: size / 2, lineHeight: size * 0.75 }}>
        {icon}
      </Text>
    </View>
  );
}
