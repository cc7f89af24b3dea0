/**
 * Starts counting the taps that the app receives, whichever helper sends them. A pen stroke is not
 * a tap. Returns a function that resolves the count. A page reload discards the counter.
 */
export async function startTapCounter(page) {
  const counter = await page.evaluateHandle(() => {
    const maxTapDistance = 10;
    const state = { tapCount: 0 };
    let start;
    addEventListener('pointerdown', event => (start = event), { capture: true });
    addEventListener(
      'pointerup',
      end => {
        const isInMailStandIn = end.target.closest('dialog') !== null;
        if (!isInMailStandIn && Math.hypot(end.x - start.x, end.y - start.y) <= maxTapDistance) {
          state.tapCount++;
        }
      },
      { capture: true },
    );
    return state;
  });
  return () => counter.evaluate(state => state.tapCount);
}
