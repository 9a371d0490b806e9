import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { mergeClassNames } from "@/utils/classNames";
import { splitIntoChunks } from "@/utils/collections";

import { FieldLabel } from "./FieldLabel";

const COLUMN_COUNT = 6;

interface SwatchGridProps {
  label: string;
  options: { name: string; value: string }[];
  selectedValue: string | undefined;
  renderSwatch: (value: string, isSelected: boolean) => ReactNode;
  onSelect: (value: string) => void;
}

/** A single choice among round swatches. */
export function SwatchGrid({
  label,
  options,
  selectedValue,
  renderSwatch,
  onSelect,
}: SwatchGridProps) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-1.5">
      <FieldLabel label={label} />
      {splitIntoChunks(options, COLUMN_COUNT).map((rowOptions) => (
        <View key={rowOptions[0].value} className="-mx-1 flex-row justify-between">
          {rowOptions.map(({ name, value }) => (
            <Pressable
              key={value}
              role="radio"
              aria-label={name}
              aria-checked={value === selectedValue}
              className={mergeClassNames(
                "aspect-square max-w-[58px] flex-1 rounded-full border-2 p-0.5 active:opacity-70",
                value === selectedValue ? "border-accent" : "border-background",
              )}
              onPress={() => onSelect(value)}
            >
              {renderSwatch(value, value === selectedValue)}
            </Pressable>
          ))}
        </View>
      ))}
    </View>
  );
}
