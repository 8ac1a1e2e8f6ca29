/** `price` is a decimal string in US dollars; `asOf` is an ISO timestamp. */
export type Quote = { price: string; asOf: string };

export interface PriceFeed {
  /** False in a build without a price provider. */
  readonly isLive: boolean;
  /** Rejects when no quote is available for `feedId`. */
  fetch(feedId: string): Promise<Quote>;
}
