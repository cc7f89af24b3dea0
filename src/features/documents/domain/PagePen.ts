import type { Drawing } from '../../../domain/Drawing';
import type { PlacedImage } from '../../../domain/Scene';
import type { PageScene, PlacedPhoto } from './PageScene';
import { inks, type Face } from './pageStyle';

const tidy = (length: number): number => Math.round(length * 100) / 100;

/** Draws on a page, with 0,0 at the top left of one strip. */
export class PagePen {
  constructor(
    private readonly page: PageScene,
    private readonly left: number,
    private readonly top: number,
  ) {}

  /** Returns a pen on the same page whose origin is at `x`,`y`. */
  translateOrigin(x: number, y: number): PagePen {
    return new PagePen(this.page, this.left + x, this.top + y);
  }

  text(text: string, x: number, y: number, face: Face): void {
    if (text) {
      this.page.labels.push({ text, ...this.at(x, y), ...face });
    }
  }

  /** A line from x,y that runs `across` and `down`. */
  rule(
    x: number,
    y: number,
    across: number,
    down: number,
    stroke: string = inks.rule,
    width = 0.6,
  ): void {
    this.page.paths.push({
      d: `${this.moveTo(x, y)}l${tidy(across)} ${tidy(down)}`,
      stroke,
      width,
    });
  }

  /** It runs a hair long, so that the shades of strips in a row show no seam. */
  shade(x: number, y: number, width: number, height: number): void {
    this.page.paths.unshift({
      d: `${this.moveTo(x, y)}h${tidy(width)}v${tidy(height + 0.3)}h${tidy(-width)}z`,
      fill: inks.shade,
    });
  }

  image(image: PlacedImage): void {
    this.page.images.push({ ...image, ...this.at(image.x, image.y) });
  }

  addPhoto(photo: PlacedPhoto): void {
    this.page.photos.push({ ...photo, ...this.at(photo.x, photo.y) });
  }

  drawing(
    { paths, labels }: Pick<Drawing, 'paths' | 'labels'>,
    x: number,
    y: number,
    scale: number,
  ): void {
    const origin = this.at(x, y);
    const transform = `translate(${origin.x} ${origin.y}) scale(${scale})`;
    this.page.paths.push(
      ...paths.map(path => ({ ...path, transform: `${transform} ${path.transform ?? ''}`.trim() })),
    );
    for (const { text, size, colour, bold, ...place } of labels) {
      this.text(text, x + place.x * scale, y + place.y * scale, {
        size: tidy(size * scale),
        colour,
        bold,
      });
    }
  }

  private at(x: number, y: number): { x: number; y: number } {
    return { x: tidy(this.left + x), y: tidy(this.top + y) };
  }

  private moveTo(x: number, y: number): string {
    const point = this.at(x, y);
    return `M${point.x} ${point.y}`;
  }
}
