// Checks that the bundles of `npm run build` contain no development or test code.
import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const BUNDLE_DIRECTORY = path.join(import.meta.dirname, "../dist/_expo/static/js");
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test|e2e|benchmark)\/|^\/src\/.*\.test\.tsx?$/;

/** Hermes bytecode has a flat map. An export with --no-bytecode has an index map of sections. */
type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function listSources(sourceMap: SourceMap): string[] {
  if ("sources" in sourceMap) return sourceMap.sources;
  return sourceMap.sections.flatMap((section) => listSources(section.map));
}

/** Returns the path of each module in a bundle. Paths start at the project root, with a slash. */
function listBundledModules(platform: string): string[] {
  return globSync(path.join(BUNDLE_DIRECTORY, platform, "*.map")).flatMap((sourceMapPath) =>
    listSources(JSON.parse(readFileSync(sourceMapPath, "utf8")) as SourceMap),
  );
}

for (const platform of ["ios", "android"]) {
  const modulePaths = listBundledModules(platform);

  await test(`the ${platform} bundle has a source map that lists the production entry`, () => {
    assert.ok(
      modulePaths.includes("/index.ts"),
      "No source map lists /index.ts. Run `npm run build`.",
    );
  });

  await test(`the ${platform} bundle contains no development or test module`, () => {
    const developmentPaths = modulePaths.filter((modulePath) =>
      DEVELOPMENT_MODULE_PATTERN.test(modulePath),
    );

    assert.deepEqual(developmentPaths, []);
  });
}
