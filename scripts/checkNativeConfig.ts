// Generates the native projects in a temporary directory, and checks their settings.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";

import configPlugins, { type AndroidConfig } from "expo/config-plugins";

const { Manifest } = configPlugins.AndroidConfig;

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins", "src/lib/theme"];
const LIBRARY_MANIFEST_PATTERN =
  "node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest*.xml";

const ALLOWED_ANDROID_PERMISSIONS = [
  "android.permission.CAMERA",
  "android.permission.READ_CONTACTS",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const ALLOWED_IOS_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSContactsUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

type PermissionAttributes = Record<string, string | undefined>;

/** Returns a directory that holds android/ and ios/, and is deleted when the process exits. */
function generateNativeProjects(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "kithmap-prebuild-"));
  process.on("exit", () => rmSync(directory, { recursive: true }));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: directory,
    stdio: "pipe",
    encoding: "utf8",
  });
  return directory;
}

const outputDirectory = generateNativeProjects();

function readGeneratedFile(filePath: string): string {
  return readFileSync(path.join(outputDirectory, filePath), "utf8");
}

function readAppManifest(sourceSet: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = `android/app/src/${sourceSet}/AndroidManifest.xml`;
  return Manifest.readAndroidManifestAsync(path.join(outputDirectory, manifestPath));
}

/** Merges permissions as Gradle does: a later source set overrides earlier ones and the libraries. */
async function readPermissions(sourceSets: string[]): Promise<Map<string, PermissionAttributes>> {
  const libraryManifestPaths = globSync(path.join(PROJECT_DIRECTORY, LIBRARY_MANIFEST_PATTERN));
  const documents = await Promise.all([
    ...libraryManifestPaths.map(Manifest.readAndroidManifestAsync),
    ...sourceSets.map(readAppManifest),
  ]);
  const elements = documents.flatMap(({ manifest }) => [
    ...(manifest["uses-permission"] ?? []),
    ...(manifest["uses-permission-sdk-23"] ?? []),
  ]);
  const permissions = new Map<string, PermissionAttributes>();
  for (const { $: attributes } of elements) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.set(attributes["android:name"], attributes);
  }
  return permissions;
}

function readUsageDescriptions(): Map<string, string> {
  const infoPlist = readGeneratedFile("ios/Kithmap/Info.plist");
  const matches = infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g);
  return new Map(Array.from(matches, ([, key, text]) => [key, text]));
}

await test("an Android release build has only the allowed permissions", async () => {
  const permissions = await readPermissions(["main"]);

  assert.deepEqual([...permissions.keys()].sort(), ALLOWED_ANDROID_PERMISSIONS);
});

await test("the storage permission has a maxSdkVersion of 28", async () => {
  const permissions = await readPermissions(["main"]);

  const attributes = permissions.get("android.permission.WRITE_EXTERNAL_STORAGE");
  assert.equal(attributes?.["android:maxSdkVersion"], "28");
});

await test("an Android debug build has the INTERNET permission", async () => {
  const permissions = await readPermissions(["main", "debug"]);

  assert.ok(permissions.has("android.permission.INTERNET"));
});

await test("Android's cloud backup is off", async () => {
  const application = Manifest.getMainApplicationOrThrow(await readAppManifest("main"));

  assert.equal(application.$["android:allowBackup"], "false");
});

await test("Android's device transfer excludes the app's files", async () => {
  const application = Manifest.getMainApplicationOrThrow(await readAppManifest("main"));
  const rules = readGeneratedFile("android/app/src/main/res/xml/data_extraction_rules.xml");

  assert.equal(application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
  assert.match(rules, /<device-transfer>.*<exclude domain="file" path="\."/s);
});

await test("Android never mirrors the layout", async () => {
  const application = Manifest.getMainApplicationOrThrow(await readAppManifest("main"));

  assert.equal(application.$["android:supportsRtl"], "false");
});

await test("Android's navigation bar has no contrast scrim, so that it can follow the theme", () => {
  const styles = readGeneratedFile("android/app/src/main/res/values/styles.xml");

  assert.match(styles, /name="android:enforceNavigationBarContrast"[^>]*>false</);
});

await test("iOS has only the allowed usage descriptions", () => {
  assert.deepEqual([...readUsageDescriptions().keys()].sort(), ALLOWED_IOS_USAGE_KEYS);
});

await test("no iOS usage description is a library's default text", () => {
  for (const text of readUsageDescriptions().values()) assert.match(text, /^Kithmap /);
});

await test("iOS excludes the document directory from backups", () => {
  assert.match(readGeneratedFile("ios/Kithmap/AppDelegate.swift"), /isExcludedFromBackup = true/);
});
