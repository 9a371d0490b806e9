import type { Control } from "react-hook-form";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Header } from "@/components/ui/Header";
import { Text } from "@/components/ui/Text";

/** The field scrolls within this share of the window, which stays above the keyboard. */
const FIELD_HEIGHT_RATIO = 0.28;

interface PasteNamesFormProps {
  control: Control<{ names: string }>;
  onSubmit: () => void;
  onBack: () => void;
}

export function PasteNamesForm({ control, onSubmit, onBack }: PasteNamesFormProps) {
  const { height } = useWindowDimensions();
  return (
    <Screen
      header={
        <Header title="Paste names" onBack={onBack}>
          <Button label="Continue" size="small" onPress={onSubmit} />
        </Header>
      }
    >
      <KeyboardAwareScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-2 p-4">
          <FormTextField
            control={control}
            name="names"
            label="Names"
            placeholder="One name per line"
            multiline
            autoFocus
            autoCapitalize="words"
            autoCorrect={false}
            style={{ height: height * FIELD_HEIGHT_RATIO }}
          />
          <Text variant="secondary">
            Paste a list from a message, a note or a spreadsheet. Bullets and numbering are removed,
            and rows with several columns work too.
          </Text>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
