import { useEffect, useState } from 'react';

import { useGateways } from '@ui/shared/gateways';

/** Counts down by the clock, so that time spent in the mail app counts too. */
export function useSecondsUntil(deadlineMs: number): number {
  const { clock } = useGateways();
  const [nowMs, setNowMs] = useState(() => clock.now());
  const remainingSec = Math.max(Math.ceil((deadlineMs - nowMs) / 1000), 0);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.now()), 1000);
    return () => clearInterval(timer);
  }, [clock]);

  return remainingSec;
}
