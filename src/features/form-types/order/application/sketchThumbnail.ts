import equal from 'fast-deep-equal';
import { changeForm, type FormChangeDeps } from '../../../../application/changeForm';
import { keepScene, type ImageDeps } from '../../../../application/keepImage';
import { buildMarkDrawing, type InkMark } from '../../../ink/domain';
import type { OrderData } from '../domain/OrderData';
import { sketchSheet } from '../domain/sketch';

export interface SketchThumbnail {
  path: string;
  /** The marks that it shows. */
  marks: InkMark[];
}

export const isThumbnailMissing = ({ sketchUri, sketchStrokes }: OrderData): boolean =>
  sketchUri === null && sketchStrokes.length > 0;

/** False if the sketch changed, or got another thumbnail, while `thumbnail` was rendering. */
export const canUseThumbnail = (data: OrderData, thumbnail: SketchThumbnail): boolean =>
  isThumbnailMissing(data) && equal(data.sketchStrokes, thumbnail.marks);

export async function renderThumbnail(deps: ImageDeps, marks: InkMark[]): Promise<SketchThumbnail> {
  const scene = { ...buildMarkDrawing(marks, sketchSheet), images: [] };
  return { marks, path: await keepScene(deps, scene, sketchSheet.width, { format: 'png' }) };
}

/** Sets `sketchUri` alone on the latest record, and returns whether the record took it. */
export async function saveThumbnail(
  deps: FormChangeDeps,
  formId: string,
  thumbnail: SketchThumbnail,
): Promise<boolean> {
  const saved = await changeForm(deps, formId, latest => {
    const data = latest.data as OrderData;
    return canUseThumbnail(data, thumbnail)
      ? { ...latest, data: { ...data, sketchUri: thumbnail.path } }
      : latest;
  });
  return (saved.data as OrderData).sketchUri === thumbnail.path;
}
