import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { Snackbar } from "@/context/SnackbarContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHistoryControls } from "@/hooks/useHistoryControls";

export function SnackbarToast({ snackbar: { message, canUndo } }: { snackbar: Snackbar }) {
  const { undoLastStep } = useHistoryControls();
  useAnnouncement(canUndo ? `${message}. Undo is available.` : message);

  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-xl border border-border bg-inputBackground px-4">
      <Text className="flex-1 py-3 text-sm" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
        {message}
      </Text>
      {canUndo && <Button label="Undo" variant="link" size="small" onPress={undoLastStep} />}
    </View>
  );
}
