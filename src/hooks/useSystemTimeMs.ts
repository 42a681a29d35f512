import { useEffect, useState } from 'react';

const INTERVAL_MS = 1000;

/** Returns the time of the clock that TanStack Query stamps data with. The clock adapter would give a wrong data age. */
export function useSystemTimeMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
