// @ts-expect-error The declaration file of nativewind/preset is empty.
import nativeWindPreset from "nativewind/preset";
import type { Config } from "tailwindcss";

import { getColorVariableName, PALETTES } from "./src/lib/theme/palettes";

// ThemeProvider sets these variables, so one class such as `bg-background` serves both themes.
const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `var(${getColorVariableName(token)})`]),
);

export default {
  content: { relative: true, files: ["./App.tsx", "./src/**/*.tsx"] },
  presets: [nativeWindPreset],
  darkMode: "class",
  theme: { colors: { ...colors, transparent: "transparent" } },
} satisfies Config;
