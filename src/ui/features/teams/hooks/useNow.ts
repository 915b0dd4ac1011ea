import { useEffect, useState } from 'react';

import { useGateways } from '@ui/shared/gateways';

/** The clock's time in milliseconds. The component renders again every `intervalMs`. */
export function useNow(intervalMs = 30_000): number {
  const { clock } = useGateways();
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount(count => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return clock.now();
}
