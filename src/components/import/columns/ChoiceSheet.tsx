import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { BottomSheet } from "@/components/ui/BottomSheet";
import { IconButton } from "@/components/ui/IconButton";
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
    <View className="flex-row items-center border-b border-divider pb-3 pl-4 pr-1.5 pt-2">
      <View className="flex-1">
        <View {...focusProps} accessible role="heading">
          <Text variant="section" numberOfLines={1}>
            {title}
          </Text>
        </View>
        <Text variant="secondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {/* On a small phone the sheet covers the whole scrim. */}
      <IconButton icon="close" label="Close" color="textSecondary" onPress={onDismiss} />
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
