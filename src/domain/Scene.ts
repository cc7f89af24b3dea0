import type { Drawing } from './Drawing';

export interface Extent {
  width: number;
  height: number;
}

/** An image from the vault, fitted in proportion inside a box given in the drawing's units. */
export interface PlacedImage extends Extent {
  path: string;
  x: number;
  y: number;
}

/** A drawing over images: a PDF page, a signature or a photo, ready to be captured. */
export interface Scene extends Drawing {
  images: PlacedImage[];
}

/** The scale at which `content` just fits inside `box`. */
export const scaleToFit = (content: Extent, box: Extent): number =>
  Math.min(box.width / content.width, box.height / content.height);
