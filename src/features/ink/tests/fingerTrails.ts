/** A seeded linear congruential generator of numbers in [0, 1). */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/**
 * Simulated finger strokes on a 360×440 sheet: 0.5 to 2 s each, sampled at 120 Hz, with hand
 * tremor and sensor noise. Of every four, two are lines, one an ellipse and one cursive loops.
 */
export function generateFingerTrails(trailCount, seed = 20270108) {
  const random = createRandom(seed);
  const pickBetween = (minimum, maximum) => minimum + random() * (maximum - minimum);
  return Array.from({ length: trailCount }, (_trail, trailIndex) => {
    const centre = { x: pickBetween(110, 250), y: pickBetween(110, 330) };
    const radius = { x: pickBetween(20, 90), y: pickBetween(20, 90) };
    const shapes = [
      time => [radius.x * (2 * time - 1), 6 * Math.sin(time * 3)],
      time => [6 * Math.sin(time * 3), radius.y * (2 * time - 1)],
      time => [radius.x * Math.cos(time * 6.4), radius.y * Math.sin(time * 6.4)],
      time => [radius.x * (2 * time - 1) + 12 * Math.cos(time * 25), 18 * Math.sin(time * 25)],
    ];
    const sampleCount = Math.round(pickBetween(60, 240));
    return Array.from({ length: sampleCount }, (_sample, sampleIndex) => {
      const [x, y] = shapes[trailIndex % shapes.length](sampleIndex / (sampleCount - 1));
      const tremor = 0.6 * Math.sin(sampleIndex * 0.4);
      return {
        x: centre.x + x + tremor + pickBetween(-0.2, 0.2),
        y: centre.y + y + tremor + pickBetween(-0.2, 0.2),
      };
    });
  });
}
