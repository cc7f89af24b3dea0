export type CaptureFormat = { format: 'png' } | { format: 'jpg'; quality: number };

export interface ViewCapture {
  /**
   * Draws a mounted view to a temporary path in the vault, at its size times the pixel ratio.
   * `view` is the instance behind a `View` ref, which needs `collapsable={false}`.
   */
  capture(view: object, format: CaptureFormat): Promise<string>;
}
