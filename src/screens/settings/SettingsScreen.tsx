import { ScrollView, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { RelationshipTypeRow } from "@/components/settings/RelationshipTypeRow";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { Header } from "@/components/ui/Header";
import { IconDisc } from "@/components/ui/IconDisc";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { THEME_LABELS } from "@/lib/theme/themeLabels";
import { selectRelationshipTypes } from "@/redux/selectors/relationshipTypeSelectors";
import { selectSettings, updateSettings } from "@/redux/slices/settingsSlice";
import type { SettingsScreenProps } from "@/types/routes";
import { formatDate } from "@/utils/dates";

export function SettingsScreen({ navigation }: SettingsScreenProps<"Settings">) {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const types = useAppSelector(selectRelationshipTypes);
  const { defaultShowLabels, theme, lastBackupAt } = useAppSelector(selectSettings);

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollView contentContainerClassName="gap-3 px-4 pb-6 pt-2">
        <View>
          <SectionHeader title="Relationship types">
            <Button
              label="Add type"
              variant="link"
              size="small"
              onPress={() => navigation.navigate("TypeEditor", {})}
            />
          </SectionHeader>
          <Card>
            {types.map((type) => (
              <RelationshipTypeRow
                key={type.id}
                type={type}
                onPress={() => navigation.navigate("TypeEditor", { typeId: type.id })}
              />
            ))}
          </Card>
        </View>

        <View>
          <SectionHeader title="Display" />
          <Card>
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
          </Card>
        </View>

        <View>
          <SectionHeader title="Your data" />
          <Card>
            <CardRow
              leading={<IconDisc icon="shield" />}
              title="Stored only on this device"
              subtitle="No account, no cloud, no tracking. It isn't in your phone's cloud backup either, so use Back up and Restore to keep a copy or change phones."
            />
            <CardRow
              leading={<IconDisc icon="save-alt" />}
              title="Back up"
              subtitle={
                lastBackupAt ? `Last file made ${formatDate(lastBackupAt)}` : "No backup made yet"
              }
              onPress={() => navigation.navigate("Backup")}
            />
            <CardRow
              leading={<IconDisc icon="settings-backup-restore" />}
              title="Restore"
              subtitle="Add networks from a backup"
              onPress={() => navigation.navigate("Restore")}
            />
          </Card>
        </View>

        <Text variant="caption" className="mt-3 text-center">
          Kithmap {system.appVersion}
        </Text>
      </ScrollView>
    </Screen>
  );
}
