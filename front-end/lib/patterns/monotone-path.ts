export interface Point {
  x: number;
  y: number;
}

function getSlope(start: Point, end: Point): number {
  return (end.y - start.y) / (end.x - start.x);
}

/** The harmonic mean is below twice the smaller slope, which keeps both segments monotone. */
function getTangent(previous: Point | undefined, point: Point, next: Point | undefined): number {
  if (!previous || !next) return 0;
  const slopeBefore = getSlope(previous, point);
  const slopeAfter = getSlope(point, next);
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}

/**
 * Returns an SVG path through `points`, whose `x` values must be strictly ascending.
 * Each segment stays between the `y` values of its two ends.
 */
export function buildMonotonePath(points: Point[]): string {
  const nodes = points.map((point, index) => ({
    ...point,
    tangent: getTangent(points[index - 1], point, points[index + 1]),
  }));
  const commands = nodes.map((end, index) => {
    const start = nodes[index - 1];
    if (!start) return `M${formatPoint(end.x, end.y)}`;
    const offset = (end.x - start.x) / 3;
    const startControl = formatPoint(start.x + offset, start.y + start.tangent * offset);
    const endControl = formatPoint(end.x - offset, end.y - end.tangent * offset);
    return `C${startControl} ${endControl} ${formatPoint(end.x, end.y)}`;
  });
  return commands.join('');
}
