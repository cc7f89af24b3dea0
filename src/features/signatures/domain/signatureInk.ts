import equal from 'fast-deep-equal';
import type { DrawnPath } from '../../../domain/Drawing';
import { scaleToFit, type Extent, type Scene } from '../../../domain/Scene';

type Point = { x: number; y: number };

/** Every signature is saved at this size, three times as wide as it is tall. */
export const signatureImage: Extent = { width: 900, height: 300 };
const border = 12;
const lineWidth = 6;
/** A finger that only taps still slides a little. */
const shortestStroke = 12;

function boundsOf(points: Point[]): Point & Extent {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Dots, however many, are no signature. */
export const isBlankInk = (strokes: { points: Point[] }[]): boolean =>
  strokes
    .map(({ points }) => boundsOf(points))
    .every(({ width, height }) => Math.hypot(width, height) < shortestStroke);

/** Unsaved strokes, with the pad size that is their coordinate space. */
export interface PadInk<Stroke> {
  padSize: Extent;
  strokes: Stroke[];
}

export const emptyInk: PadInk<never> = { padSize: { width: 0, height: 0 }, strokes: [] };

/**
 * Returns the strokes of `ink` in the coordinates of `padSize`. If the size has changed, as on a
 * rotation, they are centred, and scaled down uniformly if they would not fit.
 */
export function fitInkToPad<Stroke extends { points: Point[] }>(
  ink: PadInk<Stroke>,
  padSize: Extent,
): Stroke[] {
  const { strokes } = ink;
  if (strokes.length === 0 || equal(ink.padSize, padSize)) {
    return strokes;
  }
  const bounds = boundsOf(strokes.flatMap(({ points }) => points));
  const scale = Math.min(1, scaleToFit(bounds, padSize));
  const left = (padSize.width - bounds.width * scale) / 2;
  const top = (padSize.height - bounds.height * scale) / 2;
  return strokes.map(stroke => ({
    ...stroke,
    points: stroke.points.map(({ x, y }) => ({
      x: left + (x - bounds.x) * scale,
      y: top + (y - bounds.y) * scale,
    })),
  }));
}

/** The ink cropped and scaled to fill the image, wherever on the pad it was made. */
export function signatureScene(strokes: { points: Point[] }[], paths: DrawnPath[]): Scene {
  const ink = boundsOf(strokes.flatMap(({ points }) => points));
  const scale = scaleToFit(ink, {
    width: signatureImage.width - 2 * border,
    height: signatureImage.height - 2 * border,
  });
  const top = (signatureImage.height - ink.height * scale) / 2;
  const transform = `translate(${border - ink.x * scale} ${top - ink.y * scale}) scale(${scale})`;
  return {
    ...signatureImage,
    paths: paths.map(path => ({ ...path, transform, width: lineWidth / scale })),
    labels: [],
    images: [],
  };
}
