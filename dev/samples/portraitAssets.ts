import { Asset } from "expo-asset";

import type { PhotoStore } from "@/types/photos";

const requirePortrait = require.context("./portraits", false, /\.jpg$/);

/** Returns the URL at which the development server provides the portrait. */
export function getPortraitUri(portraitName: string): string {
  return Asset.fromModule(requirePortrait<number>(`./${portraitName}.jpg`)).uri;
}

/** Copies a portrait into `photoStore` and resolves to its photo path. */
export async function storePortrait(portraitName: string, photoStore: PhotoStore): Promise<string> {
  const response = await fetch(getPortraitUri(portraitName));
  return photoStore.writePhoto(new Uint8Array(await response.arrayBuffer()));
}
