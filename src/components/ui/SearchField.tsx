import { TextInput, View, type TextInputProps } from "react-native";

import { useTheme } from "@/context/ThemeContext";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { BAR_FONT_SCALE_LIMIT } from "./Text";

export type SearchInputProps = Pick<
  TextInputProps,
  "autoFocus" | "autoCapitalize" | "enterKeyHint" | "submitBehavior" | "onSubmitEditing"
>;

interface SearchFieldProps extends SearchInputProps {
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ placeholder, query, onChange, ...inputProps }: SearchFieldProps) {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2 rounded-full bg-inputBackground pl-4">
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label="Search"
        className="min-h-11 min-w-0 flex-1 text-[16px] text-textPrimary"
        style={{ outlineWidth: 0, outlineStyle: "solid" }}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={query}
        onChangeText={onChange}
        {...inputProps}
      />
      {query !== "" && (
        <IconButton
          icon="close"
          label="Clear search"
          color="textSecondary"
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}
