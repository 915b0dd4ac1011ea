import { useEffect, useState } from 'react';

import type { AdBanner } from '@data/gateways/adSlot';
import { useGateways } from '@ui/shared/gateways';

/** Null until a banner has loaded, and after a failure, so that the slot collapses. */
export function useAdBanner(isVisible: boolean): AdBanner | null {
  const { adSlot } = useGateways();
  const [banner, setBanner] = useState<AdBanner | null>(null);
  useEffect(() => {
    if (!isVisible) return;
    adSlot
      .loadBanner({ placement: 'profileBanner', personalized: false })
      .then(setBanner, () => setBanner(null));
  }, [adSlot, isVisible]);
  return banner;
}
