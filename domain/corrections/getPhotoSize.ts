const MAX_EDGE_PIXELS = 2_000;

type Size = { width: number; height: number };

/** Returns the size at which a photo is stored. A small photo is not enlarged. */
export function getPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
