import { View } from "react-native";

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-border"
    >
      <View className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
    </View>
  );
}
