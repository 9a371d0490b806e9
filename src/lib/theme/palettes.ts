const DARK_PALETTE = {
  background: "#000000",
  cardBackground: "#030712",
  inputBackground: "#111827",
  divider: "#1F2937",
  border: "#374151",
  textPrimary: "#FFFFFF",
  textLabel: "#D1D5DB",
  textSecondary: "#9CA3AF",
  accent: "#1D9BF0",
  active: "#F0407C",
  success: "#10B981",
  danger: "#F87171",
  dangerBackground: "#450A0A",
  dangerBorder: "#991B1B",
  /** The dot of a person without a group or a connection. */
  neutralDot: "#4B5563",
  // Fills behind `onFill` text.
  buttonBackground: "#2563EB",
  neutralFill: "#374151",
  successFill: "#047857",
  dangerFill: "#DC2626",
  scrim: "#000000A6",
  onFill: "#FFFFFF",
};

export type ColorToken = keyof typeof DARK_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = "dark" | "light";

const LIGHT_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: "#FFFFFF",
  cardBackground: "#F9FAFB",
  inputBackground: "#F3F4F6",
  divider: "#E5E7EB",
  border: "#D1D5DB",
  textPrimary: "#111827",
  textLabel: "#374151",
  textSecondary: "#4B5563",
  accent: "#0B6FB8",
  active: "#C2185B",
  success: "#047857",
  danger: "#B91C1C",
  dangerBackground: "#FEF2F2",
  dangerBorder: "#FCA5A5",
  neutralDot: "#B4BAC4",
};

/** Tailwind, Paper, React Navigation and the canvas all read their colours from here. */
export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

export function getColorVariableName(token: string): string {
  return `--color-${token.toLowerCase()}`;
}
