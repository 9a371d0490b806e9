import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { isBackupReminderDue } from "@/lib/backup/reminder";
import { selectAllPeople } from "@/redux/selectors/personSelectors";
import { selectSettings, updateSettings } from "@/redux/slices/settingsSlice";
import { formatPersonCount } from "@/utils/counts";

export function BackupReminderCard({ onBackUp }: { onBackUp: () => void }) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const personCount = useAppSelector((state) => selectAllPeople(state).length);
  if (!isBackupReminderDue(personCount, settings)) return null;

  return (
    <View className="px-4 pb-1 pt-4">
      <Card>
        <View className="flex-row items-start gap-3 py-3 pl-4">
          <IconDisc icon="cloud-off" color="accent" />
          <View className="flex-1 items-start">
            <Text variant="row">There is no cloud copy</Text>
            <Text variant="secondary">
              The details of your {formatPersonCount(personCount)} are only on this phone.
            </Text>
            <Button label="Back up now" size="small" className="mt-2" onPress={onBackUp} />
          </View>
          <IconButton
            icon="close"
            label="Dismiss backup reminder"
            color="textSecondary"
            className="-ml-3 -mt-2.5"
            onPress={() => dispatch(updateSettings({ isBackupReminderDismissed: true }))}
          />
        </View>
      </Card>
    </View>
  );
}
