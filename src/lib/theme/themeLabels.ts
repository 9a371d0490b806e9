import type { ThemePreference } from "@/types/entities";

export const THEME_LABELS: Record<ThemePreference, string> = {
  system: "Match my phone",
  light: "Light",
  dark: "Dark",
};
