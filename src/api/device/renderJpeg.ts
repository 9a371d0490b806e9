import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";

export const MAX_PHOTO_SIZE = 1024;
const JPEG_QUALITY = 0.85;

/**
 * Re-encodes an image as an upright JPEG without metadata, and resolves to its URI in the cache.
 * The load options only shrink an image to `maxSize` pixels, whereas `resize` would also enlarge it.
 */
export async function renderJpeg(sourceUri: string, maxSize: number): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, { maxWidth: maxSize, maxHeight: maxSize });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    image?.release();
    context.release();
  }
}
