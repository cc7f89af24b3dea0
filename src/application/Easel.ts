import { msg } from '@lingui/core/macro';
import { DomainError } from '../domain/errors';
import type { Extent, Scene } from '../domain/Scene';
import type { CaptureFormat } from './ports/ViewCapture';
import { TurnQueue } from './TurnQueue';

export class UnreadableImageError extends DomainError {
  constructor() {
    super(
      msg`An image on this form is missing or cannot be read. Replace or remove the one that shows as missing.`,
    );
  }
}

/** Both reject with UnreadableImageError when an image is missing or will not load. */
export interface Painter {
  /** Draws a scene to a temporary file. A JPEG has white behind it, and a PNG nothing. */
  paint(scene: Scene, pixelWidth: number, format: CaptureFormat): Promise<string>;
  /** An image's size in pixels, the right way up. */
  measure(path: string): Promise<Extent>;
}

/** Turns scenes into image files, one at a time, on the stage that was mounted last. */
export class Easel implements Painter {
  private readonly turns = new TurnQueue();
  private painters: Painter[] = [];

  attach(painter: Painter): () => void {
    this.painters.push(painter);
    return () => {
      this.painters = this.painters.filter(other => other !== painter);
    };
  }

  paint(scene: Scene, pixelWidth: number, format: CaptureFormat): Promise<string> {
    return this.turns.run(async () => this.painter().paint(scene, pixelWidth, format));
  }

  async measure(path: string): Promise<Extent> {
    return this.painter().measure(path);
  }

  private painter(): Painter {
    const painter = this.painters.at(-1);
    if (!painter) {
      throw new Error('There is no screen to draw on.');
    }
    return painter;
  }
}
