// Renders the app icons and the splash image into assets/.
import path from "node:path";

import { renderSvgImages } from "./renderSvgImages.ts";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../assets");
const ICON_SIZE = 1024;
/** Android guarantees only a central circle of 66 dp in an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 0.61;
const IOS_SCALE = 0.92;

const BRAND_COLORS = { graph: "#1D9BF0", hub: "#F0407C", person: "#FFFFFF" };
const TINTED_COLORS = { graph: "#B3B3B3", hub: "#FFFFFF", person: "none" };
const MONOCHROME_COLORS = { graph: "#FFFFFF", hub: "#FFFFFF", person: "none" };

const PERSON_SVG = `<circle cx="-150" cy="-34" r="44"/><path d="M-226 72a82 70 0 0 1 152 0a105 105 0 0 1 -152 0Z"/>`;

/** Draws a K as a graph: a person at the hub, with three strong connections and one weak one. */
function drawIcon(colors: typeof BRAND_COLORS, scale: number, background = "none"): string {
  return `<svg viewBox="-512 -512 1024 1024">
    <mask id="hub-gap" maskUnits="userSpaceOnUse" x="-512" y="-512">
      <circle r="512" fill="#FFF"/><circle cx="-150" r="156"/>
    </mask>
    <mask id="person-cutout"><circle r="512" fill="#FFF"/>${PERSON_SVG}</mask>
    <rect x="-512" y="-512" width="1024" height="1024" fill="${background}"/>
    <g transform="scale(${scale}) translate(-24 0)">
      <g mask="url(#hub-gap)" fill="none" stroke="${colors.graph}" stroke-width="56">
        <path d="M-150 -300V300M-150 0L240 -286"/>
        <path d="M-150 0L240 286" stroke-dasharray="222 30 66 30"/>
      </g>
      <g fill="${colors.graph}">
        <circle cx="-150" cy="-300" r="78"/><circle cx="240" cy="-286" r="92"/>
        <circle cx="-150" cy="300" r="78"/><circle cx="240" cy="286" r="92"/>
      </g>
      <circle cx="-150" r="120" fill="${colors.person}"/>
      <circle cx="-150" r="138" fill="${colors.hub}" mask="url(#person-cutout)"/>
    </g>
  </svg>`;
}

const SVG_BY_FILE_NAME = {
  "icon.png": drawIcon(BRAND_COLORS, IOS_SCALE, "#000000"),
  "icon-dark.png": drawIcon(BRAND_COLORS, IOS_SCALE),
  "icon-tinted.png": drawIcon(TINTED_COLORS, IOS_SCALE, "#000000"),
  "adaptive-icon.png": drawIcon(BRAND_COLORS, ADAPTIVE_SCALE),
  "adaptive-icon-monochrome.png": drawIcon(MONOCHROME_COLORS, ADAPTIVE_SCALE),
  "splash-icon.png": drawIcon(BRAND_COLORS, 1),
};

await renderSvgImages(
  Object.entries(SVG_BY_FILE_NAME).map(([fileName, svg]) => ({
    svg,
    size: ICON_SIZE,
    outputPath: path.join(OUTPUT_DIRECTORY, fileName),
  })),
);
