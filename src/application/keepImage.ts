import { Refusal } from '../domain/errors';
import { scaleToFit, type Extent, type Scene } from '../domain/Scene';
import type { Core } from './Core';
import { UnreadableImageError } from './Easel';
import { discardFiles, keptPath } from './keptFiles';
import type { CaptureFormat } from './ports/ViewCapture';

export type ImageDeps = Pick<Core, 'easel' | 'files' | 'newId'>;

/** Paints a scene into a file that a record may then refer to. */
export async function keepScene(
  deps: ImageDeps,
  scene: Scene,
  pixelWidth: number,
  format: CaptureFormat,
): Promise<string> {
  const path = keptPath(deps, 'images', format.format);
  await deps.files.move(await deps.easel.paint(scene, pixelWidth, format), path);
  return path;
}

/**
 * Redraws a picked image into a kept file. That proves it readable, turns it upright, settles its
 * format and leaves its metadata, location included, behind.
 */
export async function keepImage(
  deps: ImageDeps,
  pickedPath: string,
  longEdge: number,
  format: CaptureFormat,
): Promise<Extent & { path: string }> {
  try {
    const picked = await deps.easel.measure(pickedPath);
    const scale = Math.min(1, scaleToFit(picked, { width: longEdge, height: longEdge }));
    const size = {
      width: Math.max(1, Math.round(picked.width * scale)),
      height: Math.max(1, Math.round(picked.height * scale)),
    };
    const scene = {
      ...size,
      paths: [],
      labels: [],
      images: [{ ...size, path: pickedPath, x: 0, y: 0 }],
    };
    return { ...size, path: await keepScene(deps, scene, size.width, format) };
  } catch (error) {
    throw error instanceof UnreadableImageError
      ? new Refusal('That file is not an image that Triplicate can read. Choose a JPEG or PNG.')
      : error;
  } finally {
    await discardFiles(deps.files, [pickedPath]);
  }
}
