import { HAIR_STYLES } from "./hairStyles.ts";

const FEATURE_COLOR = "#2A1B16";

const ACCESSORIES = {
  beard: `<path fill="currentColor" d="M63 92L68 94C70 108 76 112 84 110Q100 104 116 110C124 112 130 108 132 94L137 92C139 126 122 143 100 143S61 126 63 92Z"/>`,
  glasses: `<g fill="#FFF" fill-opacity=".16" stroke="#1F2937" stroke-width="2">
    <circle cx="85" cy="95" r="11"/><circle cx="115" cy="95" r="11"/>
    <path fill="none" d="M96 94Q100 91 104 94M74 93L64 91M126 93L136 91"/>
  </g>`,
  earrings: `<g fill="none" stroke="#F5B82E" stroke-width="2.2">
    <circle cx="62" cy="110" r="5.5"/><circle cx="138" cy="110" r="5.5"/>
  </g>`,
  collar: `<path fill="#F8FAFC" d="M85 144L100 162L87 173L75 153ZM115 144L100 162L113 173L125 153Z"/>`,
  stripes: `<path clip-path="url(#body)" stroke="#FFF" stroke-opacity=".7" stroke-width="4" d="M0 170H200M0 181H200M0 192H200"/>`,
};

const BODY_PATH = "M26 200C26 170 52 157 81 151Q100 174 119 151C148 157 174 170 174 200Z";

export interface Portrait {
  skin: string;
  hairStyle: keyof typeof HAIR_STYLES;
  hair: string;
  clothes: string;
  background: string;
  accessories: (keyof typeof ACCESSORIES)[];
}

/** Returns a flat head-and-shoulders drawing as SVG. */
export function drawPortrait(portrait: Portrait): string {
  const { skin, hair, clothes, background, accessories } = portrait;
  const hairStyle = { back: "", ...HAIR_STYLES[portrait.hairStyle] };
  return `<svg viewBox="0 0 200 200" color="${hair}" stroke-linecap="round">
    <clipPath id="body"><path d="${BODY_PATH}"/></clipPath>
    <rect width="200" height="200" fill="${background}"/>
    <path fill="${hair}" d="${hairStyle.back}"/>
    <path fill="${skin}" d="M86 120H114V143Q114 150 122 153V175H78V153Q86 150 86 143Z"/>
    <path opacity=".13" d="M86 120H114V137Q100 149 86 139Z"/>
    <path fill="${clothes}" d="${BODY_PATH}"/>
    <g fill="${skin}">
      <circle cx="63" cy="99" r="7"/><circle cx="137" cy="99" r="7"/>
      <path d="M64 86C64 58 80 46 100 46S136 58 136 86V96C136 120 120 136 100 136S64 120 64 96Z"/>
    </g>
    <g fill="#F0506E" opacity=".16"><circle cx="78" cy="108" r="7"/><circle cx="122" cy="108" r="7"/></g>
    <g fill="${FEATURE_COLOR}">
      <ellipse cx="85" cy="95" rx="2.9" ry="3.5"/><ellipse cx="115" cy="95" rx="2.9" ry="3.5"/>
    </g>
    <g fill="none" stroke="${FEATURE_COLOR}" stroke-width="2">
      <path opacity=".7" d="M79 86Q85 82.5 91 85M109 85Q115 82.5 121 86"/>
      <path opacity=".3" d="M96 105Q100 108.5 104 105"/>
    </g>
    <path fill="${hair}" d="${hairStyle.front}"/>
    ${accessories.map((name) => ACCESSORIES[name]).join("")}
    <path fill="#FFF" stroke="#9F3A3A" stroke-opacity=".55" stroke-width="1.4" stroke-linejoin="round" d="M89 115Q100 118 111 115C108 126 92 126 89 115Z"/>
  </svg>`;
}
