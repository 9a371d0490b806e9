// Renders the portraits of the sample people into dev/samples/portraits/.
import path from "node:path";

import { drawPortrait, type Portrait } from "./portraits/drawPortrait.ts";
import { renderSvgImages } from "./renderSvgImages.ts";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../dev/samples/portraits");
const PORTRAIT_SIZE = 768;

const SKIN_COLORS = {
  fair: "#F8D5BC",
  light: "#EDBC96",
  tan: "#D69C6B",
  brown: "#B27547",
  dark: "#84522F",
};

const HAIR_COLORS = {
  black: "#1C1719",
  brown: "#46291B",
  auburn: "#A8481F",
  blond: "#D9A748",
  grey: "#A9AEB8",
  plumScarf: "#7E3A7A",
  tealScarf: "#0F766E",
};

const THEMES = {
  peach: { background: "#FED7AA", clothes: "#E11D48" },
  sky: { background: "#BAE6FD", clothes: "#0F766E" },
  mint: { background: "#BBF7D0", clothes: "#1D4ED8" },
  lilac: { background: "#DDD6FE", clothes: "#0D9488" },
  blue: { background: "#BFDBFE", clothes: "#F59E0B" },
  lemon: { background: "#FDE68A", clothes: "#1E3A8A" },
  rose: { background: "#FBCFE8", clothes: "#6D28D9" },
  aqua: { background: "#99F6E4", clothes: "#EA580C" },
};

type PortraitRow = [
  skin: keyof typeof SKIN_COLORS,
  hair: keyof typeof HAIR_COLORS,
  hairStyle: Portrait["hairStyle"],
  theme: keyof typeof THEMES,
  ...accessories: Portrait["accessories"],
];

const PORTRAITS: Record<string, PortraitRow> = {
  ana: ["tan", "brown", "long", "peach"],
  "ana-holiday": ["tan", "brown", "bun", "sky", "earrings", "stripes"],
  "ana-office": ["tan", "brown", "long", "lemon", "glasses", "collar"],
  amara: ["dark", "black", "afro", "lemon", "earrings"],
  chloe: ["fair", "auburn", "long", "mint", "stripes"],
  david: ["fair", "grey", "quiff", "sky", "collar"],
  elif: ["light", "plumScarf", "headscarf", "blue"],
  finn: ["fair", "auburn", "quiff", "sky", "beard"],
  grace: ["light", "black", "bob", "rose", "glasses"],
  hannah: ["fair", "blond", "bun", "sky", "earrings"],
  helena: ["tan", "brown", "bob", "peach"],
  jess: ["fair", "blond", "long", "rose"],
  joaquim: ["tan", "grey", "receding", "lemon", "beard", "glasses"],
  kenji: ["light", "black", "quiff", "aqua"],
  leo: ["light", "brown", "curls", "mint"],
  marcus: ["dark", "black", "cropped", "lemon", "collar", "beard"],
  marta: ["light", "brown", "long", "blue", "stripes"],
  maya: ["brown", "black", "afro", "blue", "earrings"],
  noor: ["brown", "tealScarf", "headscarf", "peach", "glasses"],
  omar: ["tan", "black", "curls", "mint", "beard"],
  priya: ["brown", "black", "long", "lilac"],
  ravi: ["brown", "black", "quiff", "peach", "glasses"],
  rosa: ["light", "grey", "bun", "rose", "glasses", "earrings"],
  sam: ["dark", "black", "curls", "aqua"],
  sofia: ["light", "auburn", "afro", "aqua"],
  yuna: ["fair", "black", "bob", "lilac", "stripes"],
};

await renderSvgImages(
  Object.entries(PORTRAITS).map(([name, [skin, hair, hairStyle, theme, ...accessories]]) => ({
    svg: drawPortrait({
      skin: SKIN_COLORS[skin],
      hair: HAIR_COLORS[hair],
      hairStyle,
      accessories,
      ...THEMES[theme],
    }),
    size: PORTRAIT_SIZE,
    outputPath: path.join(OUTPUT_DIRECTORY, `${name}.jpg`),
  })),
);
