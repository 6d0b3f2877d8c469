import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** For a form on a screen of its own, which it leaves after one good submit. */
export function useSubmitOnce(leave: () => void) {
  const isTaken = useRef(false);
  const [isSubmitted, setSubmitted] = useState(false);

  // Leaving waits a render, for the screen's LeaveGuard to stand down.
  const onSubmitted = useEffectEvent(leave);
  useEffect(() => {
    if (isSubmitted) {
      onSubmitted();
    }
  }, [isSubmitted]);

  /** `attempt` answers whether it succeeded. */
  async function once(attempt: () => Promise<boolean>): Promise<void> {
    // The screen still takes taps while it slides away.
    if (!isTaken.current) {
      isTaken.current = true;
      isTaken.current = await attempt();
      setSubmitted(isTaken.current);
    }
  }

  return { once, isSubmitted };
}
