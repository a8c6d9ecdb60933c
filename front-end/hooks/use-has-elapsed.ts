import { useEffect, useState } from 'react';

/** Returns true once `delayMs` has passed since mount. With null, it is true from the start. */
export function useHasElapsed(delayMs: number | null): boolean {
  const [hasElapsed, setHasElapsed] = useState(delayMs === null);
  useEffect(() => {
    if (delayMs === null) return;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}
