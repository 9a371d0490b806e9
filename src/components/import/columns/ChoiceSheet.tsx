import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { Text } from "@/components/ui/Text";
import { useBackPress } from "@/hooks/useBackPress";
import { useScreenReaderFocus } from "@/hooks/useScreenReaderFocus";

interface ChoiceSheetProps {
  title: string;
  subtitle: string;
  onDismiss: () => void;
  /** Radio buttons. */
  children: ReactNode;
}

/** Covers its parent with a sheet from which one option is chosen. */
export function ChoiceSheet({ title, subtitle, onDismiss, children }: ChoiceSheetProps) {
  const focusProps = useScreenReaderFocus(true);
  useBackPress(true, onDismiss);

  const header = (
    <View className="border-b border-divider px-4 pb-3 pt-2">
      <View {...focusProps} accessible role="heading">
        <Text variant="section" numberOfLines={1}>
          {title}
        </Text>
      </View>
      <Text variant="secondary" numberOfLines={1}>
        {subtitle}
      </Text>
    </View>
  );
  return (
    <View className="absolute inset-0">
      <BottomSheet header={header} onDismiss={onDismiss}>
        <ScrollView role="radiogroup" aria-label={title} alwaysBounceVertical={false}>
          {children}
        </ScrollView>
      </BottomSheet>
    </View>
  );
}
