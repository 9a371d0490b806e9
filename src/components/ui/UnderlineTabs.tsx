import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/utils/classNames";

import { BAR_FONT_SCALE_LIMIT, Text } from "./Text";

interface UnderlineTabsProps<Value> {
  tabs: readonly { label: string; value: Value }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function UnderlineTabs<Value>({ tabs, selectedValue, onSelect }: UnderlineTabsProps<Value>) {
  return (
    <View role="tablist" className="flex-row border-b border-divider">
      {tabs.map(({ label, value }) => (
        <Pressable
          key={label}
          role="tab"
          aria-label={label}
          aria-selected={value === selectedValue}
          className="min-h-11 min-w-20 grow items-center justify-center active:opacity-60"
          onPress={() => onSelect(value)}
        >
          <Text
            className={mergeClassNames(
              "text-[15px] font-medium",
              value !== selectedValue && "text-textSecondary",
            )}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          >
            {label}
          </Text>
          {value === selectedValue && (
            <View className="absolute bottom-0 h-1 w-8 rounded-full bg-accent" />
          )}
        </Pressable>
      ))}
    </View>
  );
}
