import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { isBackupReminderDue } from "@/lib/backup/reminder";
import { selectPersonCount } from "@/redux/selectors/personSelectors";
import { selectSettings, updateSettings } from "@/redux/slices/settingsSlice";
import { formatPersonCount } from "@/utils/counts";
import { formatDate } from "@/utils/dates";

export function BackupReminderCard({ onBackUp }: { onBackUp: () => void }) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const personCount = useAppSelector(selectPersonCount);
  const [nowMs, setNowMs] = useState(Date.now);
  // The list stays mounted for as long as the app runs, which can be weeks.
  useFocusEffect(useCallback(() => setNowMs(Date.now()), []));
  if (!isBackupReminderDue(personCount, settings, nowMs)) return null;

  const text = settings.lastBackupAt
    ? {
        title: "Time for a new backup",
        message: `Your changes since ${formatDate(settings.lastBackupAt)} are only on this phone.`,
      }
    : {
        title: "There is no cloud copy",
        message: `The details of your ${formatPersonCount(personCount)} are only on this phone.`,
      };

  function dismissReminder() {
    dispatch(updateSettings({ backupReminderDismissedAt: new Date().toISOString() }));
  }

  return (
    <View className="px-4 pb-1 pt-4">
      <Card>
        <View className="flex-row items-start gap-3 py-3 pl-4">
          <IconDisc icon="cloud-off" color="accent" />
          <View className="flex-1 items-start">
            <Text variant="row">{text.title}</Text>
            <Text variant="secondary">{text.message}</Text>
            <Button label="Back up now" size="small" className="mt-2" onPress={onBackUp} />
          </View>
          <IconButton
            icon="close"
            label="Dismiss backup reminder"
            color="textSecondary"
            className="-ml-3 -mt-2.5"
            onPress={dismissReminder}
          />
        </View>
      </Card>
    </View>
  );
}
