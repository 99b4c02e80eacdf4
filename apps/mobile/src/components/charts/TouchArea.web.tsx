import { useRef, type MouseEvent } from 'react';
import { DRAG_THRESHOLD, type TouchAreaProps } from './touch-area-props';

function getOffsetX({ clientX, currentTarget }: MouseEvent): number {
  return clientX - currentTarget.getBoundingClientRect().left;
}

/** The browser's own pointer events. Gesture Handler's web port would add 54 kB to the download. */
export function TouchArea({ onTap, onDrag, children }: TouchAreaProps) {
  const touchRef = useRef({ startX: 0, isDrag: false });

  function handlePointerDown(event: MouseEvent) {
    touchRef.current = { startX: event.clientX, isDrag: false };
  }

  function handlePointerMove(event: MouseEvent) {
    if (event.buttons === 0) return;
    const touch = touchRef.current;
    if (Math.abs(event.clientX - touch.startX) > DRAG_THRESHOLD) touch.isDrag = true;
    if (touch.isDrag) onDrag(getOffsetX(event));
  }

  function handlePointerUp(event: MouseEvent) {
    if (!touchRef.current.isDrag) onTap(getOffsetX(event));
  }

  return (
    <div
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      style={style}
    >
      {children}
    </div>
  );
}

const style = { touchAction: 'pan-y', userSelect: 'none' } as const;
