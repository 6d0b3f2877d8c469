import { useEffect, useRef, useState } from 'react';

/** Covers the glide after a scroll, and the pause before the tap that follows. */
const SETTLE_MS = 1500;

/** A phone cancels the touch once it turns into a drag, so both count. */
type Gesture = 'touch' | 'drag';

/** Keeps `latest` as it was while a list is touched, and a moment longer. */
export function useHeldUnderFinger<Value>(latest: Value) {
  const [held, setHeld] = useState<Value | null>(null);
  const gestures = useRef(new Set<Gesture>());
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const begin = (gesture: Gesture) => () => {
    gestures.current.add(gesture);
    clearTimeout(timer.current);
    setHeld(before => before ?? latest);
  };

  const end = (gesture: Gesture) => () => {
    if (gestures.current.delete(gesture) && gestures.current.size === 0) {
      timer.current = setTimeout(() => setHeld(null), SETTLE_MS);
    }
  };

  return {
    shown: held ?? latest,
    handlers: {
      onTouchStart: begin('touch'),
      onTouchEnd: end('touch'),
      onTouchCancel: end('touch'),
      onScrollBeginDrag: begin('drag'),
      onScrollEndDrag() {
        end('touch')();
        end('drag')();
      },
    },
  };
}
