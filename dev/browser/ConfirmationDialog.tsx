import { StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useTheme } from "@/context/ThemeContext";
import type { Confirmation } from "@/types/services";

export interface ConfirmationDialogProps {
  confirmation: Confirmation;
  onAnswer: (isConfirmed: boolean) => void;
}

/** Stands in for the native alert, which react-native-web lacks. */
export function ConfirmationDialog({ confirmation, onAnswer }: ConfirmationDialogProps) {
  const { colors } = useTheme();
  return (
    <Dialog
      visible
      theme={{ colors: { backdrop: colors.scrim } }}
      style={[
        styles.dialog,
        { backgroundColor: colors.inputBackground, borderColor: colors.border },
      ]}
      onDismiss={() => onAnswer(false)}
    >
      <View role="alertdialog" aria-modal aria-label={confirmation.title} style={styles.content}>
        <Text variant="section" numberOfLines={4}>
          {confirmation.title}
        </Text>
        <Text variant="secondary">{confirmation.message}</Text>
        <View style={styles.actions}>
          <Button
            label={confirmation.confirmLabel}
            variant="destructive"
            onPress={() => onAnswer(true)}
          />
          <Button
            label={confirmation.cancelLabel}
            variant="outline"
            onPress={() => onAnswer(false)}
          />
        </View>
      </View>
    </Dialog>
  );
}

// Tailwind does not scan dev/, so that its classes stay out of the production bundles.
const styles = StyleSheet.create({
  dialog: { alignSelf: "center", width: 288, borderRadius: 24, borderWidth: 1 },
  content: { marginTop: 0, padding: 20, gap: 8 },
  actions: { marginTop: 12, gap: 8 },
});
