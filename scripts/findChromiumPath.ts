import { existsSync } from "node:fs";
import path from "node:path";
import { env } from "node:process";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns CHROMIUM_PATH if it is set, or the first Chromium on PATH. */
export function findChromiumPath(): string {
  const candidates = (env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const chromiumPath = env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return chromiumPath;
}
