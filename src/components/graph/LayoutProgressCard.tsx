import { useEffect, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

const DISPLAY_DELAY_MS = 1000;
const TITLE = "Arranging people…";

interface LayoutProgressCardProps {
  fraction: number;
  onCancel: () => void;
}

/** Appears a second after it mounts, so that a short run shows nothing. */
export function LayoutProgressCard({ fraction, onCancel }: LayoutProgressCardProps) {
  const [isVisible, setIsVisible] = useState(false);
  useAnnouncement(isVisible ? TITLE : undefined);

  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <View className="flex-row items-center gap-4 rounded-xl border border-border bg-inputBackground px-4 py-2.5">
      <View className="flex-1 gap-2 pb-1">
        <Text className="text-sm">{TITLE}</Text>
        <ProgressBar label={TITLE} fraction={fraction} />
      </View>
      <Button label="Cancel" variant="link" size="small" onPress={onCancel} />
    </View>
  );
}
