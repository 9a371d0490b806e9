import { cva, type VariantProps } from "class-variance-authority";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClassNames } from "@/utils/classNames";

/** The font scale limit for text in a bar whose width is shared by several controls. */
export const BAR_FONT_SCALE_LIMIT = 1.3;
/** The font scale limit for the text of inputs, chips and badges. */
export const CONTROL_FONT_SCALE_LIMIT = 2;

const getTextClassName = cva("text-left", {
  variants: {
    variant: {
      name: "text-2xl font-bold text-textPrimary",
      title: "text-xl font-bold text-textPrimary",
      section: "text-lg font-semibold text-textPrimary",
      row: "text-base font-medium text-textPrimary",
      body: "text-base text-textPrimary",
      label: "text-sm font-medium text-textLabel",
      secondary: "text-sm text-textSecondary",
      caption: "text-xs text-textSecondary",
    },
  },
  defaultVariants: { variant: "body" },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant, className, ...props }: TextProps) {
  return (
    <NativeText className={mergeClassNames(getTextClassName({ variant }), className)} {...props} />
  );
}
