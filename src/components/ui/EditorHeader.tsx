import { View } from "react-native";

import { useScreenReaderFocus } from "@/hooks/useScreenReaderFocus";

import { Button } from "./Button";
import { BAR_FONT_SCALE_LIMIT, Text } from "./Text";

export interface EditorHeaderProps {
  title: string;
  /** For a sheet, to which a screen reader does not move by itself. */
  shouldFocusTitle?: boolean;
  isSaveDisabled?: boolean;
  onCancel: () => void;
  onSave: () => void;
}

export function EditorHeader({
  title,
  shouldFocusTitle = false,
  isSaveDisabled,
  onCancel,
  onSave,
}: EditorHeaderProps) {
  const focusProps = useScreenReaderFocus(shouldFocusTitle);

  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-divider px-4">
      <View className="min-w-[68px] items-start">
        <Button label="Cancel" variant="plain" size="small" onPress={onCancel} />
      </View>
      <Text
        {...focusProps}
        role="heading"
        variant="section"
        className="flex-1 text-center"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
      >
        {title}
      </Text>
      <View className="min-w-[68px] items-end">
        <Button label="Save" size="small" isDisabled={isSaveDisabled} onPress={onSave} />
      </View>
    </View>
  );
}
