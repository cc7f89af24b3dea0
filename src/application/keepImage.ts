import { msg } from '@lingui/core/macro';
import { DomainError } from '../domain/errors';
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
 * Re-encodes the image at `pickedPath` into permanent storage, which validates it, applies its EXIF
 * orientation and drops its metadata, GPS location included. `pickedPath` is deleted, except after
 * a storage error, so that the caller can retry without a second pick.
 */
export async function keepImage(
  deps: ImageDeps,
  pickedPath: string,
  longEdge: number,
  format: CaptureFormat,
): Promise<Extent & { path: string }> {
  try {
    const sourceSize = await deps.easel.measure(pickedPath);
    const scale = Math.min(1, scaleToFit(sourceSize, { width: longEdge, height: longEdge }));
    const size = {
      width: Math.max(1, Math.round(sourceSize.width * scale)),
      height: Math.max(1, Math.round(sourceSize.height * scale)),
    };
    const scene = {
      ...size,
      paths: [],
      labels: [],
      images: [{ ...size, path: pickedPath, x: 0, y: 0 }],
    };
    const path = await keepScene(deps, scene, size.width, format);
    await discardFiles(deps.files, [pickedPath]);
    return { ...size, path };
  } catch (error) {
    if (!(error instanceof UnreadableImageError)) {
      throw error;
    }
    await discardFiles(deps.files, [pickedPath]);
    throw new DomainError(
      msg`That file is not an image that Triplicate can read. Choose a JPEG or PNG.`,
    );
  }
}
