import { useWindowDimensions } from "react-native";

/** Returns how many lines a row's text may take: one, and more as the user enlarges the text. */
export function useRowLineCount(): number {
  return Math.ceil(useWindowDimensions().fontScale);
}
