import type { KeyboardEvent, PointerEvent } from 'react';
import type { CursorSurfaceProps } from './CursorSurface';

// `pan-y` leaves vertical drags to the page.
const SURFACE = {
  display: 'flex',
  touchAction: 'pan-y pinch-zoom',
  cursor: 'crosshair',
  userSelect: 'none',
  borderRadius: 8,
} as const;

/** Chooses a chart's stop by hover, touch or the arrow keys. */
export function CursorSurface(props: CursorSurfaceProps) {
  const { label, spoken, index, count, onStep, onPoint, children } = props;

  function point({ currentTarget, clientX, clientY }: PointerEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    onPoint({ x: clientX - left, y: clientY - top });
  }
  function move(event: PointerEvent) {
    const isSideways = Math.abs(event.movementX) > Math.abs(event.movementY);
    if (event.pointerType === 'mouse' || isSideways) point(event);
  }
  function step(event: KeyboardEvent) {
    const target = {
      ArrowLeft: index - 1,
      ArrowDown: index - 1,
      ArrowRight: index + 1,
      ArrowUp: index + 1,
      Home: 0,
      End: count - 1,
    }[event.key];
    if (target === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    onStep(target);
  }
  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={spoken}
      style={SURFACE}
      onPointerMove={move}
      onPointerUp={point}
      onKeyDown={step}
    >
      {children}
    </div>
  );
}
