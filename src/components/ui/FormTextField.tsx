import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";

import { countGraphemes, getMaxUnitCount } from "@/utils/graphemes";

import { FieldError } from "./FieldError";
import { FieldLabel } from "./FieldLabel";
import { CONTROL_FONT_SCALE_LIMIT } from "./Text";

// `maxLength` counts UTF-16 units, so the form's schema enforces each limit instead.
interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  "value" | "onChangeText" | "maxLength" | "ref"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
  label: string;
  /** Shows a character counter with this limit. */
  counterLimit?: number;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  counterLimit,
  style,
  ...inputProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text: string = value ?? "";
  const counter =
    counterLimit === undefined ? undefined : { count: countGraphemes(text), limit: counterLimit };

  return (
    <View className="gap-1.5">
      <FieldLabel label={label} counter={counter} />
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        accessibilityHint={error?.message}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        value={text}
        // Keeps a huge pasted text from being counted on each render. The schema still refuses it.
        maxLength={counterLimit && getMaxUnitCount(counterLimit) + 1}
        error={error !== undefined}
        onChangeText={onChange}
        onBlur={onBlur}
        outlineStyle={{ borderRadius: 8, borderWidth: 1 }}
        style={[!inputProps.multiline && { height: 48 }, style]}
        {...inputProps}
      />
      {error?.message !== undefined && <FieldError message={error.message} />}
    </View>
  );
}
