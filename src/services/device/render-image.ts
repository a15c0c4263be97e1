import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

/**
 * Passes the result of `context` to `consumeImage`, then releases both. They hold bitmaps of tens
 * of megabytes, which would otherwise stay in memory until JavaScript collects garbage.
 */
export async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  consumeImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await consumeImage(image);
  } finally {
    context.release();
    image?.release();
  }
}
