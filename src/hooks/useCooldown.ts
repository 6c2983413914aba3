import { useEffect, useState } from 'react';

/** `isCoolingDown` is true for `durationMs` after a call of `startCooldown`. */
export const useCooldown = (durationMs: number) => {
  const [isCoolingDown, setIsCoolingDown] = useState(false);

  useEffect(() => {
    if (!isCoolingDown) {
      return;
    }
    const timer = setTimeout(() => setIsCoolingDown(false), durationMs);
    return () => clearTimeout(timer);
  }, [isCoolingDown, durationMs]);

  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
};
