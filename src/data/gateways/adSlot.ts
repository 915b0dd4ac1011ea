/** The whole request. It has no field that could carry health, location or profile data. */
export interface AdRequest {
  placement: 'profileBanner';
  personalized: false;
}

export interface AdBanner {
  headline: string;
  advertiser: string;
  url: string;
}

export interface AdSlot {
  /** Resolves with null when there is no banner to show. */
  loadBanner(request: AdRequest): Promise<AdBanner | null>;
}
