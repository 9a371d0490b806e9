/** SVG path data, drawn behind the body (`back`) and over the face (`front`). */
interface HairStyle {
  back?: string;
  front: string;
}

function getCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 0 1 ${2 * radius} 0a${radius} ${radius} 0 0 1 ${-2 * radius} 0Z`;
}

/** Returns `count` circles on an arc of `arcAngle` radians that is centred on the top of the head. */
function getCurlsPath(count: number, arcAngle: number, arcRadius: number, curlRadius: number) {
  return Array.from({ length: count }, (_, index) => {
    const angle = arcAngle * (index / (count - 1) - 0.5);
    const x = 100 + arcRadius * Math.sin(angle);
    return getCirclePath(x, 82 - arcRadius * Math.cos(angle), curlRadius);
  }).join("");
}

const CROPPED_HAIR_PATH =
  "M63 94C57 58 76 41 100 41S143 58 137 94L133 90C132 72 126 63 100 63S68 72 67 90Z";

export const HAIR_STYLES = {
  long: {
    back: "M53 92C51 52 72 33 100 33S149 52 147 92C147 120 158 140 152 174H48C42 140 53 120 53 92Z",
    front:
      "M55 108C50 58 76 40 100 40S150 58 145 108H136C136 84 120 76 112 60C100 76 64 76 64 108Z",
  },
  bob: {
    back: "M52 94C50 52 72 35 100 35S150 52 148 94C148 110 152 124 146 134C140 143 60 143 54 134C48 124 52 110 52 94Z",
    front: "M55 108C50 58 74 40 100 40S150 58 145 108H136L131 77Q100 70 69 77L64 108Z",
  },
  bun: {
    back: getCirclePath(100, 33, 17),
    front: "M62 96C55 56 76 39 100 39S145 56 138 96C132 76 112 74 100 58C88 74 68 76 62 96Z",
  },
  afro: { back: getCurlsPath(11, 4.5, 41, 17), front: CROPPED_HAIR_PATH },
  curls: { front: CROPPED_HAIR_PATH + getCurlsPath(8, 2.7, 32, 11.5) },
  cropped: { front: CROPPED_HAIR_PATH },
  quiff: {
    front:
      "M62 96C54 68 60 48 76 43C86 28 122 29 132 46C145 54 143 76 138 96L133 92C133 80 130 72 125 65C108 74 86 72 75 66C70 72 67 80 67 92Z",
  },
  receding: {
    front:
      "M62 96C57 76 62 60 74 54C70 66 68 78 68 92ZM138 96C143 76 138 60 126 54C130 66 132 78 132 92Z",
  },
  headscarf: {
    front:
      "M52 94C52 54 72 34 100 34S148 54 148 94C148 118 144 132 138 143C148 153 144 166 128 175C108 186 76 182 60 167C54 159 56 150 62 143C56 132 52 118 52 94ZM100 60C80 64 67 78 67 96C67 120 82 135 100 135S133 120 133 96C133 78 120 64 100 60Z",
  },
} satisfies Record<string, HairStyle>;
