import { ScrollView } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { RelationshipTypeRow } from "@/components/settings/RelationshipTypeRow";
import { Button } from "@/components/ui/Button";
import { CardRow } from "@/components/ui/CardRow";
import { CardSection } from "@/components/ui/CardSection";
import { Header } from "@/components/ui/Header";
import { IconDisc } from "@/components/ui/IconDisc";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { describeLastBackup } from "@/lib/backup/describeLastBackup";
import { THEME_LABELS } from "@/lib/theme/themeLabels";
import { selectRelationshipTypes } from "@/redux/selectors/relationshipTypeSelectors";
import { selectSettings, updateSettings } from "@/redux/slices/settingsSlice";
import type { SettingsScreenProps } from "@/types/routes";

export function SettingsScreen({ navigation }: SettingsScreenProps<"Settings">) {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const types = useAppSelector(selectRelationshipTypes);
  const { defaultShowLabels, theme, lastBackupAt } = useAppSelector(selectSettings);

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-2">
        <CardSection
          title="Relationship types"
          headerAction={
            <Button
              label="Add type"
              variant="link"
              size="small"
              onPress={() => navigation.navigate("TypeEditor", {})}
            />
          }
        >
          {types.map((type) => (
            <RelationshipTypeRow
              key={type.id}
              type={type}
              onPress={() => navigation.navigate("TypeEditor", { typeId: type.id })}
            />
          ))}
        </CardSection>

        <CardSection title="Display">
          <CardRow
            leading={<IconDisc icon="label" />}
            title="Show labels"
            subtitle="In new networks"
            trailing={
              <Switch
                label="Show labels in new networks"
                isOn={defaultShowLabels}
                onChange={(isOn) => dispatch(updateSettings({ defaultShowLabels: isOn }))}
              />
            }
          />
          <CardRow
            leading={<IconDisc icon="dark-mode" />}
            title="Appearance"
            subtitle={THEME_LABELS[theme]}
            onPress={() => navigation.navigate("Appearance")}
          />
        </CardSection>

        <CardSection title="Your data">
          <CardRow
            leading={<IconDisc icon="shield" />}
            title="Stored only on this device"
            subtitle="No account, no cloud, no tracking. It isn't in your phone's cloud backup either, so use Back up and Restore to keep a copy or change phones."
          />
          <CardRow
            leading={<IconDisc icon="save-alt" />}
            title="Back up"
            subtitle={describeLastBackup(lastBackupAt)}
            onPress={() => navigation.navigate("Backup")}
          />
          <CardRow
            leading={<IconDisc icon="settings-backup-restore" />}
            title="Restore"
            subtitle="Add networks from a backup"
            onPress={() => navigation.navigate("Restore")}
          />
        </CardSection>

        <Text variant="caption" className="mt-3 text-center">
          Kithmap {system.appVersion}
        </Text>
      </ScrollView>
    </Screen>
  );
}
