/** Leaves room for a dot or an axis label at the edge of the plot. */
export const PLOT_PADDING = 8;

const MAX_BAR_RADIUS = 4;

interface BarBounds {
  left: number;
  width: number;
  top: number;
  bottom: number;
}

/** SVG path data for a bar with rounded top corners. */
export function buildBarPath({ left, width, top, bottom }: BarBounds): string {
  const radius = Math.min(MAX_BAR_RADIUS, width / 2, bottom - top);
  const corner = `a${radius},${radius} 0 0 1`;
  return `M${left},${bottom}V${top + radius}${corner} ${radius},${-radius}h${width - 2 * radius}${corner} ${radius},${radius}V${bottom}Z`;
}

/** SVG path data for a circle, so that many dots can share one element. */
export function buildDotPath(x: number, y: number, radius: number): string {
  const halfCircle = `a${radius},${radius} 0 1 0`;
  return `M${x - radius},${y}${halfCircle} ${2 * radius},0${halfCircle} ${-2 * radius},0Z`;
}

interface Point {
  x: number;
  y: number;
}

interface VerticalSpan {
  x: number;
  top: number;
  bottom: number;
}

function splitAtGaps<Item>(items: readonly (Item | null)[]): Item[][] {
  const runs: Item[][] = [[]];
  for (const item of items) {
    if (item === null) runs.push([]);
    else runs.at(-1)?.push(item);
  }
  return runs.filter((run) => run.length > 0);
}

function buildPolylinePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
}

/** SVG path data for a line. Null leaves a gap. */
export function buildLinePath(points: readonly (Point | null)[]): string {
  return splitAtGaps(points).map(buildPolylinePath).join('');
}

/** SVG path data for the area between the tops and the bottoms of `spans`. Null leaves a gap. */
export function buildBandPath(spans: readonly (VerticalSpan | null)[]): string {
  return splitAtGaps(spans)
    .map((run) => {
      const topEdge = run.map(({ x, top }) => ({ x, y: top }));
      const bottomEdge = run.map(({ x, bottom }) => ({ x, y: bottom })).reverse();
      return `${buildPolylinePath([...topEdge, ...bottomEdge])}Z`;
    })
    .join('');
}
