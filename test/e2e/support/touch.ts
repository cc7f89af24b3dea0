/**
 * Drags one finger over `locator` with Chromium's touch input. Each of `corners` is `[x, y]` in
 * sheet units, where the element is `sheetWidth` units wide. One corner makes a tap.
 */
export async function dragFinger(locator, sheetWidth, corners) {
  const stepsPerSide = 8;
  const box = await locator.boundingBox();
  const scale = box.width / sheetWidth;
  const session = await locator.page().context().newCDPSession(locator.page());
  const sendTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y]) => ({ x: box.x + x * scale, y: box.y + y * scale })),
    });

  await sendTouch('touchStart', [corners[0]]);
  for (const [index, [endX, endY]] of corners.slice(1).entries()) {
    const [startX, startY] = corners[index];
    for (let step = 1; step <= stepsPerSide; step++) {
      const fraction = step / stepsPerSide;
      await sendTouch('touchMove', [
        [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction],
      ]);
    }
  }
  await sendTouch('touchEnd', []);
  await session.detach();
}
