import { useEffect, useRef, useState } from 'react';

/** Covers the pause between a scroll and the tap that follows it. */
const SETTLE_MS = 1500;

/** Keeps `latest` as it was while a list is touched, and a moment longer. */
export function useHeldUnderFinger<Value>(latest: Value) {
  const [held, setHeld] = useState<Value | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function hold() {
    clearTimeout(timer.current);
    setHeld(before => before ?? latest);
  }

  function release() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), SETTLE_MS);
  }

  function holdBriefly() {
    hold();
    release();
  }

  return {
    shown: held ?? latest,
    // A phone cancels the touch once it turns into a scroll.
    handlers: {
      onTouchStart: hold,
      onTouchEnd: release,
      onTouchCancel: release,
      onScrollBeginDrag: hold,
      onScrollEndDrag: release,
      onMomentumScrollEnd: holdBriefly,
    },
  };
}
