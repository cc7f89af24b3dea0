/**
 * A browser emits a click after a tap has ended, and a phone does not. After a tap on a drawing
 * canvas, that click could hit the scrim of the sheet that the tap opened, and close it.
 */
export function suppressCanvasClicks(): void {
  document.addEventListener('touchend', event => {
    const isCanvas = (event.target as Element).closest('[role=img]:has([data-testid=ink-preview])');
    if (isCanvas && event.cancelable) {
      event.preventDefault();
    }
  });
}
