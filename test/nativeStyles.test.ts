import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";

import nativeWindOptions from "../nativewind.config";

/** The value of a `…className` prop or property, or the arguments of a `cva` call. */
const CLASS_EXPRESSION = /[cC]lassName(?:=|: )(?:"[^"]*"|\{[^}]*\})|cva\(.*?\n\}\)/gs;

function listUsedClassNames() {
  const sources = globSync("src/**/*.tsx").map((filePath) => readFileSync(filePath, "utf8"));
  const expressions = sources.join("\n").match(CLASS_EXPRESSION);
  const stringLiterals = expressions.join("\n").match(/"[^"]*"/g);
  return [...new Set(stringLiterals.join(" ").match(/[^\s"]+/g))];
}

/** Runs the two steps that NativeWind's Metro plugin runs for a phone. */
function compileNativeRules() {
  const { input, configPath, inlineRem } = nativeWindOptions;
  const css = execFileSync(
    "npx",
    ["tailwindcss", "--input", input, "--config", configPath, "--no-autoprefixer"],
    { env: { ...process.env, NATIVEWIND_OS: "ios" }, encoding: "utf8", stdio: "pipe" },
  );
  return cssToReactNativeRuntime(css, { inlineRem }).rules;
}

function isUnsupported(className, ruleSet) {
  // A single word without a rule is a variant's name, such as "plain".
  if (!ruleSet) return className.includes("-");
  return ruleSet.warnings !== undefined;
}

test("every Tailwind class in src/ compiles to a native style", () => {
  const classNames = listUsedClassNames();

  const rules = compileNativeRules();

  expect(classNames).toContain("flex-1");
  expect(classNames.filter((name) => isUnsupported(name, rules[name]))).toEqual([]);
});
