const path = require("node:path");

/** Options of withNativeWind, shared by the production and development Metro configs. */
module.exports = {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.ts"),
  // NativeWind's default on a phone is 14. Tailwind's spacing scale assumes 16.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
