import path from "node:path";

import { Linter } from "eslint";
import ts from "typescript";
import { parser } from "typescript-eslint";

import workletRule from "./workletRule";

const FILE_NAME = path.resolve("example.ts");

function lintSource(source) {
  const options = { noLib: true, types: [] };
  const host = {
    ...ts.createCompilerHost(options),
    getSourceFile: (name) => ts.createSourceFile(name, source, ts.ScriptTarget.Latest, true),
  };
  const programs = [ts.createProgram([FILE_NAME], options, host)];
  const config = {
    files: ["*.ts"],
    languageOptions: { parser, parserOptions: { programs } },
    plugins: { local: { rules: { worklet: workletRule } } },
    rules: { "local/worklet": "error" },
  };
  return new Linter().verify(source, config, FILE_NAME).map(({ messageId }) => messageId);
}

test.each([
  ["a worklet", `function run() { "worklet"; plain(); }`],
  ["a nested callback", `function run() { "worklet"; return () => plain(); }`],
  ["an animated style", "useAnimatedStyle(() => plain());"],
  ["a gesture callback", "usePanGesture({ onUpdate: () => plain() });"],
  ["scheduleOnUI", "scheduleOnUI(plain);"],
])("the rule reports a plain function that %s calls", (_name, source) => {
  expect(lintSource(`function plain() {} ${source}`)).toEqual(["notWorklet"]);
});

test("the rule reports a worklet that is declared after its caller", () => {
  const source = `function first() { "worklet"; second(); } function second() { "worklet"; }`;

  expect(lintSource(source)).toEqual(["notHoisted"]);
});

test("the rule accepts calls of earlier worklets and of scheduleOnRN", () => {
  const source = `
    function plain() {}
    function first() { "worklet"; scheduleOnRN(plain); }
    function second() { "worklet"; first(); }`;

  expect(lintSource(source)).toStrictEqual([]);
});
