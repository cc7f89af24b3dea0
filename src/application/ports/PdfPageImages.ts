export interface RenderedPage {
  /** Temporary. The caller removes it. */
  path: string;
  width: number;
  height: number;
}

export interface PdfPageImages {
  /** Draws one page, counted from 0, at 216 dpi. */
  render(pdfPath: string, page: number): Promise<RenderedPage>;
}
