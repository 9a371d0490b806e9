import { Pressable, ScrollView } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { Card } from "@/components/ui/Card";
import { CardRow } from "@/components/ui/CardRow";
import { CheckMark } from "@/components/ui/CheckMark";
import { Header } from "@/components/ui/Header";
import { IconDisc } from "@/components/ui/IconDisc";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { THEME_LABELS } from "@/lib/theme/themeLabels";
import { selectSettings, updateSettings } from "@/redux/slices/settingsSlice";
import type { SettingsScreenProps } from "@/types/routes";

const THEME_OPTIONS = [
  { theme: "system", icon: "smartphone" },
  { theme: "light", icon: "light-mode" },
  { theme: "dark", icon: "dark-mode" },
] as const;

export function AppearanceScreen({ navigation }: SettingsScreenProps<"Appearance">) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);

  return (
    <Screen header={<Header title="Appearance" onBack={navigation.goBack} />}>
      <ScrollView role="radiogroup" aria-label="Appearance" contentContainerClassName="p-4">
        <Card>
          {THEME_OPTIONS.map(({ theme, icon }) => (
            <Pressable
              key={theme}
              role="radio"
              aria-label={THEME_LABELS[theme]}
              aria-checked={theme === settings.theme}
              className="active:bg-inputBackground"
              onPress={() => dispatch(updateSettings({ theme }))}
            >
              <CardRow
                leading={<IconDisc icon={icon} />}
                title={THEME_LABELS[theme]}
                trailing={<CheckMark isChecked={theme === settings.theme} />}
              />
            </Pressable>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}
