import { PALETTES, type ColorScheme } from "./palettes";

/** Every palette colour has at least this contrast ratio with both backgrounds. */
const MIN_UNCHANGED_CONTRAST = 1.8;
/** WCAG's minimum contrast ratio for graphics. */
const ADJUSTED_CONTRAST = 3;
const MIX_STEP = 0.05;

function parseChannels(colorHex: string): number[] {
  return [1, 3, 5].map((start) => parseInt(colorHex.slice(start, start + 2), 16));
}

function getLuminance(colorHex: string): number {
  const [red, green, blue] = parseChannels(colorHex).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two #RRGGBB colours. */
export function getContrastRatio(firstHex: string, secondHex: string): number {
  const ratio = (getLuminance(firstHex) + 0.05) / (getLuminance(secondHex) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns the #RRGGBB colour of `overlayHex` at `opacity` over `baseHex`. */
export function mixColors(baseHex: string, overlayHex: string, opacity: number): string {
  const overlayChannels = parseChannels(overlayHex);
  const digits = parseChannels(baseHex).map((channel, index) =>
    Math.round(channel + (overlayChannels[index] - channel) * opacity)
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${digits.join("").toUpperCase()}`;
}

/** Returns a type's or group's colour, lightened or darkened if the background would hide it. */
export function getVisibleColor(colorHex: string, colorScheme: ColorScheme): string {
  const { background, textPrimary } = PALETTES[colorScheme];
  if (getContrastRatio(colorHex, background) >= MIN_UNCHANGED_CONTRAST) return colorHex;
  let color = colorHex;
  while (getContrastRatio(color, background) < ADJUSTED_CONTRAST) {
    color = mixColors(color, textPrimary, MIX_STEP);
  }
  return color;
}
