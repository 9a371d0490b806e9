import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./scripts/findChromiumPath";

const PORT = 4173;
/** Set PREVIEW_URL to test a running dev server instead of the export in dev/dist. */
const previewUrl: string | undefined = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    colorScheme: "dark",
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: "e2e", testIgnore: "screenshots.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.spec.ts" },
    // One worker, so that the measurements do not compete for the processor.
    { name: "frames", testDir: "benchmark/frames", workers: 1, timeout: 900_000 },
  ],
  webServer: previewUrl
    ? undefined
    : { command: `sirv dev/dist --port ${PORT} --quiet`, port: PORT },
});
