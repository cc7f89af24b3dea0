/** The points of each view's outline, which is the drawing's heaviest path. */
export const listOutlines = ({ paths }) =>
  paths
    .reduce((heaviest, path) => (path.width > heaviest.width ? path : heaviest))
    .d.split('M')
    .slice(1)
    .map(outline => outline.split('L').map(pair => pair.split(' ').map(Number)));

/** How far the upper and the lower edge drop from the left end of `outline` to its right end. */
export function measureEdgeDrops(outline) {
  const xs = outline.map(([x]) => x);
  const [inletYs, outletYs] = [Math.min(...xs), Math.max(...xs)].map(endX =>
    outline.filter(([x]) => x === endX).map(([, y]) => y),
  );
  return [Math.min, Math.max].map(select => select(...outletYs) - select(...inletYs));
}

const getOrientation = ([ax, ay], [bx, by], [cx, cy]) =>
  Math.sign((bx - ax) * (cy - ay) - (by - ay) * (cx - ax));

const separatesEnds = ([a, b], [c, d]) => getOrientation(a, b, c) * getOrientation(a, b, d) < 0;

export function crossesItself(outline) {
  const segments = outline.slice(1).map((end, index) => [outline[index], end]);
  return segments.some((first, index) =>
    segments
      .slice(index + 2)
      .some(second => separatesEnds(first, second) && separatesEnds(second, first)),
  );
}
