import { Alert } from "react-native";

import type { DialogService } from "@/types/services";

export const dialogService: DialogService = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          { text: confirmLabel, style: "destructive", onPress: () => resolve(true) },
        ],
        // On Android, the back button and a tap outside the alert dismiss it.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
