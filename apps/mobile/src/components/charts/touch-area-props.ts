import type { ReactNode } from 'react';

/** A touch that moves further than this, in points, is a drag and not a tap. */
export const DRAG_THRESHOLD = 8;

/** Each `x` is measured from the area's left edge. A vertical drag is left to the scroll view. */
export interface TouchAreaProps {
  onTap: (x: number) => void;
  onDrag: (x: number) => void;
  children: ReactNode;
}
