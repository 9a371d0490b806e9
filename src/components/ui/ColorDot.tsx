import { View } from "react-native";

export function ColorDot({ color, size = 10 }: { color: string; size?: number }) {
  return (
    <View className="rounded-full" style={{ width: size, height: size, backgroundColor: color }} />
  );
}
