import type { Core } from '../../../application/Core';
import { discardFiles, temporaryPath } from '../../../application/keptFiles';
import type { BuiltPdf, PdfBuilder, PdfBuildOptions } from '../../../application/ports/PdfBuilder';
import { TurnQueue } from '../../../application/TurnQueue';
import type { Company } from '../../../domain/entities/Company';
import type { FieldForm } from '../../../domain/entities/FieldForm';
import type { Scene } from '../../../domain/Scene';
import { blocksOf, headingOf } from '../../../domain/services/presentation';
import { oneLine } from '../../../domain/services/text';
import { layOutPages } from '../domain/layOutPages';
import { papers } from '../domain/pageStyle';
import { writePdf, type CapturedPage, type PdfDetails } from './writePdf';

const pixelsPerPoint = 200 / 72;
const pageQuality = 0.8;
const pagesKept = 60;

/**
 * Lays a form out, captures its pages and assembles them. A capture is reused only for a scene
 * that is equal in every detail, and image names are write-once, so no page can be stale.
 */
export class CapturedPdfBuilder implements PdfBuilder {
  private readonly builds = new TurnQueue();
  /** From a scene's JSON to its JPEG, least recently used first. */
  private readonly captures = new Map<string, string>();
  private last: { key: string; pdf: BuiltPdf } | undefined;

  constructor(private readonly deps: Pick<Core, 'catalog' | 'easel' | 'files' | 'newId'>) {}

  build(
    form: FieldForm,
    company: Company,
    { project, onProgress }: PdfBuildOptions,
  ): Promise<BuiltPdf> {
    return this.builds.run(async () => {
      const definition = this.deps.catalog.of(form.type);
      const heading = headingOf(form, definition, { company, project });
      const scenes = layOutPages(
        heading,
        blocksOf(form, definition, heading.letterhead.currency),
        papers[company.paper],
      );

      const pages: CapturedPage[] = [];
      for (const scene of scenes) {
        onProgress((pages.length + 0.5) / (scenes.length + 0.5));
        pages.push({ scene, jpegPath: await this.capture(scene) });
      }
      const pdf = await this.assemble(pages, {
        title: `${heading.name} ${heading.number}`,
        author: oneLine(heading.letterhead.name || heading.from),
      });
      await this.forgetAllBut(Math.max(pagesKept, pages.length));
      onProgress(1);
      return pdf;
    });
  }

  private async capture(scene: Scene): Promise<string> {
    const { easel, files } = this.deps;
    const key = JSON.stringify(scene);
    const known = this.captures.get(key);
    const path =
      known && (await files.exists(known))
        ? known
        : await easel.paint(scene, Math.round(scene.width * pixelsPerPoint), {
            format: 'jpg',
            quality: pageQuality,
          });
    this.captures.delete(key);
    this.captures.set(key, path);
    return path;
  }

  private async assemble(pages: CapturedPage[], details: PdfDetails): Promise<BuiltPdf> {
    const { files } = this.deps;
    const key = JSON.stringify([details, pages.map(page => page.jpegPath)]);
    if (this.last?.key === key && (await files.exists(this.last.pdf.uri))) {
      return this.last.pdf;
    }
    await discardFiles(files, this.last ? [this.last.pdf.uri] : []);
    const uri = temporaryPath(this.deps, 'pdf');
    try {
      this.last = {
        key,
        pdf: { uri, pages: pages.length, bytes: await writePdf(files, uri, pages, details) },
      };
      return this.last.pdf;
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
