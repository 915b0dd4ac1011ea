import type { AdBanner, AdRequest, AdSlot } from '@data/gateways/adSlot';

import type { Switches } from './switches';

export const SAMPLE_BANNER: AdBanner = {
  headline: 'Boots built for wet pitches',
  advertiser: 'Touchline Sports',
  url: 'https://example.com/boots',
};

export interface AdSlotStandIn extends AdSlot {
  readonly requests: AdRequest[];
}

export function createAdSlotStandIn(switches: Switches): AdSlotStandIn {
  const requests: AdRequest[] = [];
  return {
    requests,
    async loadBanner(request) {
      requests.push(request);
      return switches.getState().isAdAvailable ? SAMPLE_BANNER : null;
    },
  };
}
