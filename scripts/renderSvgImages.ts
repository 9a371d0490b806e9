import { chromium } from "@playwright/test";

import { findChromiumPath } from "./findChromiumPath.ts";

export interface SvgImage {
  /** A square drawing with a viewBox. */
  svg: string;
  /** The width and height of the output, in pixels. */
  size: number;
  /** The extension selects the format. Only a PNG keeps transparency. */
  outputPath: string;
}

export async function renderSvgImages(images: SvgImage[]): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { svg, size, outputPath } of images) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
      await page.screenshot({ path: outputPath, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}
