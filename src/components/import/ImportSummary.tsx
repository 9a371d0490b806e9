import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useSnackbar } from "@/context/SnackbarContext";
import { describeChanges } from "@/lib/import/importCounts";
import type { ImportResult } from "@/lib/import/types";

import { WarningList } from "./WarningList";

/** Closes the screen at once, or waits for Done when there are warnings to read. */
export function ImportSummary({ result }: { result: ImportResult }) {
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const message = describeChanges(result, "Imported", "Updated");
  const hasWarnings = result.warnings.length > 0;

  // The time for Undo starts when the Graph is visible again, however the screen closes.
  useEffect(() => {
    return navigation.addListener("beforeRemove", () => showSnackbar({ message, canUndo: true }));
  }, [message, navigation, showSnackbar]);

  useEffect(() => {
    if (!hasWarnings) navigation.goBack();
  }, [hasWarnings, navigation]);

  return (
    <Screen
      header={<Header title="Import finished" onClose={navigation.goBack} />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <StatusMessage
        icon="check"
        tone="success"
        title={message}
        message={
          hasWarnings
            ? "Some details were changed or left out."
            : "Nothing was changed or left out."
        }
      >
        {hasWarnings && (
          <View className="-mx-4 self-stretch">
            <WarningList warnings={result.warnings} />
          </View>
        )}
      </StatusMessage>
    </Screen>
  );
}
