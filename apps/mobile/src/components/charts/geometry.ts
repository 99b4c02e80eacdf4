/** Leaves room for a dot or an axis label at the edge of the plot. */
export const PLOT_PADDING = 8;
export const TICK_COUNT = 3;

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
