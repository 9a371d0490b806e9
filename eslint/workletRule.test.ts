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
  ["a worklet", `function runFrame() { "worklet"; readState(); }`],
  ["a nested callback", `function runFrame() { "worklet"; return () => readState(); }`],
  ["an animated style", "useAnimatedStyle(() => readState());"],
  ["a gesture callback", "usePanGesture({ onUpdate: () => readState() });"],
  ["scheduleOnUI", "scheduleOnUI(readState);"],
])("the rule reports a plain function that %s calls", (_name, source) => {
  expect(lintSource(`function readState() {} ${source}`)).toEqual(["notWorklet"]);
});

test("the rule reports a worklet that is declared after its caller", () => {
  const source = `function runFirst() { "worklet"; runSecond(); } function runSecond() { "worklet"; }`;

  expect(lintSource(source)).toEqual(["notHoisted"]);
});

test("the rule accepts calls of earlier worklets and of scheduleOnRN", () => {
  const source = `
    function readState() {}
    function runFirst() { "worklet"; scheduleOnRN(readState); }
    function runSecond() { "worklet"; runFirst(); }`;

  expect(lintSource(source)).toStrictEqual([]);
});

describe("an interface tagged @worklet", () => {
  const INTERFACE = "\n/** @worklet */\ninterface Handlers { onDrag: () => void }\n";

  test("can be called from a worklet", () => {
    const source = `function runFrame(handlers: Handlers) { "worklet"; handlers.onDrag(); }`;

    expect(lintSource(INTERFACE + source)).toEqual([]);
  });

  test.each([
    ["an inline function", "const handlers: Handlers = { onDrag: () => {} };"],
    ["a named function", "function onDrag() {} const handlers: Handlers = { onDrag };"],
  ])("refuses %s that is not a worklet", (_description, source) => {
    expect(lintSource(INTERFACE + source)).toEqual(["notWorklet"]);
  });
});
