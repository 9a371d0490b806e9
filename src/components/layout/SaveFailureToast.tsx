import { useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectSaveFailure, setRecoveryOpen } from "@/redux/slices/sessionSlice";
import { saveUnsavedChanges } from "@/redux/thunks/storageThunks";
import type { StorageErrorKind } from "@/utils/storageErrors";

const MESSAGES: Record<StorageErrorKind, string> = {
  full: "Your changes aren't stored yet: your phone is full. Free up space and retry before you close Kithmap.",
  damaged:
    "Your changes aren't stored yet: the data on this phone is damaged. Fix it before you close Kithmap.",
  other:
    "Your changes aren't stored yet: your phone's storage gave an error. Retry, or back up before you close Kithmap.",
};

function formatRetryResult(failedRetryCount: number): string | undefined {
  if (failedRetryCount === 0) return undefined;
  return failedRetryCount === 1 ? "Retry failed." : `Retry failed ${failedRetryCount} times.`;
}

/** An editor offers no Fix, because the recovery screen would discard what was typed. */
export function SaveFailureToast({ isInEditor }: { isInEditor: boolean }) {
  const dispatch = useAppDispatch();
  const saveFailure = useAppSelector(selectSaveFailure);
  const [isRetrying, setIsRetrying] = useState(false);
  const [failedRetryCount, setFailedRetryCount] = useState(0);
  const message = saveFailure && MESSAGES[saveFailure];
  const retryResult = formatRetryResult(failedRetryCount);
  useAnnouncement(message && `Couldn't save. ${retryResult ?? message}`);

  async function retrySave() {
    setIsRetrying(true);
    await dispatch(saveUnsavedChanges());
    // After a successful save this component has unmounted.
    setFailedRetryCount((count) => count + 1);
    setIsRetrying(false);
  }

  return (
    <View className="rounded-xl border border-dangerBorder bg-dangerBackground px-3 pb-2.5">
      <View className="min-h-11 flex-row items-center gap-2">
        <Icon name="error-outline" size={20} color="danger" />
        <Text variant="row" className="flex-1" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
          {"Couldn't save"}
        </Text>
        {saveFailure !== "damaged" && (
          <Button
            label={isRetrying ? "Retrying…" : "Retry"}
            variant="plain"
            size="small"
            isDisabled={isRetrying}
            onPress={retrySave}
          />
        )}
        {saveFailure === "damaged" && !isInEditor && (
          <Button
            label="Fix"
            variant="plain"
            size="small"
            onPress={() => dispatch(setRecoveryOpen(true))}
          />
        )}
      </View>
      <Text
        role="alert"
        variant="caption"
        className="text-textLabel"
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {retryResult && (
          <Text
            variant="caption"
            className="font-semibold text-textPrimary"
          >{`${retryResult} `}</Text>
        )}
        {message}
      </Text>
    </View>
  );
}
