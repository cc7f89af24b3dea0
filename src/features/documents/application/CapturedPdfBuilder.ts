import { msg } from '@lingui/core/macro';
import type { Core } from '../../../application/Core';
import { discardFiles, getFormCacheDirectory } from '../../../application/keptFiles';
import type { BuiltPdf, PdfBuilder, PdfBuildOptions } from '../../../application/ports/PdfBuilder';
import { TurnQueue } from '../../../application/TurnQueue';
import { getPaperSize, type Company } from '../../../domain/entities/Company';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import { CancelledError } from '../../../domain/errors';
import { formatCalendarDate } from '../../../domain/locale';
import type { PlacedImage, Scene } from '../../../domain/Scene';
import { buildHeading, formatReference } from '../../../domain/services/presentation';
import { oneLine } from '../../../domain/services/text';
import { buildFormBlocks } from '../domain/formBlocks';
import { layOutPages } from '../domain/layOutPages';
import type { PageScene, PlacedPhoto } from '../domain/PageScene';
import { papers } from '../domain/pageStyle';
import { writePdf, type CapturedPage, type PdfDetails } from './writePdf';

const pixelsPerPoint = 200 / 72;
const captureQuality = 0.8;
const captureCacheSize = 60;

/**
 * Lays a form out, captures its pages and assembles them. A capture is reused only for a scene
 * that is equal in every detail, and image names are write-once, so no page can be stale.
 */
export class CapturedPdfBuilder implements PdfBuilder {
  private readonly builds = new TurnQueue();
  /** From a scene's JSON to its JPEG, least recently used first. */
  private readonly captures = new Map<string, string>();
  /** By form id. */
  private readonly lastPdfs = new Map<string, { key: string; pdf: BuiltPdf }>();

  constructor(
    private readonly deps: Pick<Core, 'catalog' | 'easel' | 'files' | 'newId' | 'locales'>,
  ) {}

  build(
    form: FieldForm,
    company: Company,
    { project, onProgress, signal, asOfDate }: PdfBuildOptions,
  ): Promise<BuiltPdf> {
    return this.builds.run(async () => {
      const opened = { form, company, project, definition: this.deps.catalog.of(form.type) };
      const locale = await this.deps.locales.getDocumentLocale(opened);
      const asOf =
        asOfDate && locale.t(msg`As of ${{ date: formatCalendarDate(asOfDate, locale) }}`);
      const heading = { ...buildHeading(opened, locale), asOf };
      const scenes = layOutPages(
        heading,
        buildFormBlocks(opened, heading),
        papers[getPaperSize(company, locale)],
      );

      const pages: CapturedPage[] = [];
      for (const scene of scenes) {
        if (signal?.aborted) {
          throw new CancelledError();
        }
        onProgress?.((pages.length + 0.5) / (scenes.length + 0.5));
        pages.push(await this.capturePage(form.id, scene));
      }
      const pdf = await this.assemble(form.id, pages, {
        title: formatReference(heading),
        author: oneLine(heading.letterhead.name || heading.from),
      });
      const markedPhotos = scenes.flatMap(({ photos }) => photos.filter(({ markup }) => markup));
      await this.forgetAllBut(Math.max(captureCacheSize, pages.length + markedPhotos.length));
      onProgress?.(1);
      return pdf;
    });
  }

  private createCachePath(formId: string, extension: string): string {
    return `${getFormCacheDirectory(formId)}/${this.deps.newId()}.${extension}`;
  }

  private async capturePage(formId: string, scene: PageScene): Promise<CapturedPage> {
    const photos: PlacedImage[] = [];
    for (const photo of scene.photos) {
      photos.push(await this.flattenPhoto(formId, photo));
    }
    const pixelWidth = Math.round(scene.width * pixelsPerPoint);
    return { scene, photos, jpegPath: await this.captureScene(formId, scene, pixelWidth) };
  }

  /** Replaces a photo that has markup with a capture of both, at the photo's own pixel size. */
  private async flattenPhoto(
    formId: string,
    { markup, ...photo }: PlacedPhoto,
  ): Promise<PlacedImage> {
    if (!markup) {
      return photo;
    }
    const { width, height } = markup;
    const scene = { ...markup, images: [{ path: photo.path, x: 0, y: 0, width, height }] };
    return { ...photo, path: await this.captureScene(formId, scene, width) };
  }

  private async captureScene(formId: string, scene: Scene, pixelWidth: number): Promise<string> {
    const { easel, files } = this.deps;
    const key = JSON.stringify(scene);
    let path = this.captures.get(key);
    if (!path || !(await files.exists(path))) {
      path = this.createCachePath(formId, 'jpg');
      await files.move(
        await easel.paint(scene, pixelWidth, { format: 'jpg', quality: captureQuality }),
        path,
      );
    }
    this.captures.delete(key);
    this.captures.set(key, path);
    return path;
  }

  private async assemble(
    formId: string,
    pages: CapturedPage[],
    details: PdfDetails,
  ): Promise<BuiltPdf> {
    const { files } = this.deps;
    const key = JSON.stringify([details, pages.map(page => page.jpegPath)]);
    const last = this.lastPdfs.get(formId);
    if (last?.key === key && (await files.exists(last.pdf.uri))) {
      return last.pdf;
    }
    await discardFiles(files, last ? [last.pdf.uri] : []);
    const uri = this.createCachePath(formId, 'pdf');
    try {
      const pdf = { uri, pages: pages.length, bytes: await writePdf(files, uri, pages, details) };
      this.lastPdfs.set(formId, { key, pdf });
      return pdf;
    } catch (error) {
      // A bad capture must not fail the retry too.
      await Promise.all([discardFiles(files, [uri]), this.forgetAllBut(0)]);
      throw error;
    }
  }

  private async forgetAllBut(newest: number): Promise<void> {
    const old = [...this.captures].slice(0, Math.max(0, this.captures.size - newest));
    old.forEach(([key]) => this.captures.delete(key));
    await discardFiles(
      this.deps.files,
      old.map(([, path]) => path),
    );
  }
}
