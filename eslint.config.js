const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const hermesRules = require("./eslint/hermesRules");
const importDirectionConfig = require("./eslint/importDirection");
const workletRule = require("./eslint/workletRule");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "screenshots", "test-results"]),
  expoConfig,
  importDirectionConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@(test)?/" },
    rules: {
      curly: ["error", "multi-line", "consistent"],
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc" },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
      "import/no-unresolved": ["error", { ignore: ["^@test/"] }],
      // These rules parse every imported package to repeat checks that TypeScript makes.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname },
    },
    plugins: { local: { rules: { "worklet-calls": workletRule } } },
    rules: {
      "local/worklet-calls": "error",
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unsafe-argument": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-member-access": "error",
      "@typescript-eslint/no-unsafe-return": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: ["src/**", "App.tsx", "index.ts"],
    ignores: TEST_FILES,
    rules: {
      ...hermesRules,
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        "fetch",
        "XMLHttpRequest",
        "WebSocket",
        "window",
        "document",
      ],
    },
  },
]);
