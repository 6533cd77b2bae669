import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Spot } from './geometry';

export interface CursorSurfaceProps {
  /** The chart in a sentence. */
  label: string;
  /** The chosen stop in words. */
  spoken: string;
  index: number;
  count: number;
  /** May be called with an index past either end. */
  onStep: (index: number) => void;
  onPoint: (pointer: Spot) => void;
  children: ReactNode;
}

const SLOP = 6;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Chooses a chart's stop by a tap, a sideways drag or a screen reader's swipe. It never blocks the
 * scroll view, so a finger that moves up or down scrolls the page and chooses nothing.
 */
export function CursorSurface(props: CursorSurfaceProps) {
  const { label, spoken, index, onStep, onPoint, children } = props;
  const touch = useRef<Spot & { intent: 'tap' | 'scrub' | 'scroll' }>({
    x: 0,
    y: 0,
    intent: 'tap',
  });

  function point({ nativeEvent }: GestureResponderEvent) {
    onPoint({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  }
  function move(event: GestureResponderEvent) {
    const across = Math.abs(event.nativeEvent.pageX - touch.current.x);
    const down = Math.abs(event.nativeEvent.pageY - touch.current.y);
    if (touch.current.intent === 'tap' && Math.max(across, down) > SLOP) {
      touch.current.intent = across > down ? 'scrub' : 'scroll';
    }
    if (touch.current.intent === 'scrub') point(event);
  }
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={label}
      accessibilityValue={{ text: spoken }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      pointerEvents="box-only"
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        touch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY, intent: 'tap' };
      }}
      onResponderMove={move}
      onResponderRelease={(event) => {
        if (touch.current.intent === 'tap') point(event);
      }}
      onResponderTerminationRequest={() => touch.current.intent !== 'scrub'}
    >
      {children}
    </View>
  );
}
