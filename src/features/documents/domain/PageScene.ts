import type { Drawing } from '../../../domain/Drawing';
import type { PlacedImage, Scene } from '../../../domain/Scene';

/** Its box has the photo's own proportions. */
export interface PlacedPhoto extends PlacedImage {
  /** In the photo's pixel coordinates. */
  markup?: Drawing;
}

/** A page to capture. `photos` are not in the capture: the writer embeds them over it. */
export interface PageScene extends Scene {
  photos: PlacedPhoto[];
}
