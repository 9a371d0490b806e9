import { Text, type TextStyle } from "react-native";

interface FrameTextProps {
  /** With its line breaks. */
  text: string;
  font: { fontSize: number; lineHeight: number };
  scale: number;
  style: TextStyle;
}

/** Text of a picture's heading or legend. It keeps the height that computePictureLayout gave it. */
export function FrameText({ text, font: { fontSize, lineHeight }, scale, style }: FrameTextProps) {
  const sizeStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={text.split("\n").length}
      style={[{ textAlign: "left" }, sizeStyle, style]}
    >
      {text}
    </Text>
  );
}
