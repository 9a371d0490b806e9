// A directory of src/ may import only the directories after it.
const LAYERS = [
  "navigation",
  "screens",
  "components",
  "hooks",
  "context",
  "redux",
  "lib",
  "utils",
  "types",
];

function getLayerPath(layer) {
  return `./src/${layer}`;
}

const layerZones = LAYERS.map((layer, index) => ({
  target: getLayerPath(layer),
  from: ["api", ...LAYERS.slice(0, index)].map(getLayerPath),
}));

const apiZone = {
  target: getLayerPath("api"),
  from: LAYERS.slice(0, LAYERS.indexOf("lib")).map(getLayerPath),
};

const productionZone = {
  target: ["./src", "./App.tsx", "./index.ts"],
  from: ["./dev", "./test", "./e2e", "./benchmark"],
};

module.exports = [
  {
    files: ["src/**", "App.tsx", "index.ts"],
    ignores: ["**/*.test.*"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, apiZone, productionZone] }],
    },
  },
  {
    files: ["src/lib/**", "src/utils/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|@expo/|@react|@reduxjs/|nativewind)" }] },
      ],
    },
  },
];
