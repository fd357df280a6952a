import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getPhotoSize } from '@/domain/corrections/getPhotoSize';

const JPEG_QUALITY = 0.8;

/** Resolves to the URI of a temporary JPEG of the photo at `uri`, at the size of `getPhotoSize`. */
export async function convertPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The decoded image is measured, because the picker can report a size of 0.
  const original = await context.renderAsync();
  const resized = await context.resize(getPhotoSize(original)).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded photo holds about 50 MB of native memory until it is released.
  for (const sharedObject of [context, original, resized]) sharedObject.release();
  return jpeg.uri;
}
