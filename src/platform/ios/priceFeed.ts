import type { PriceFeed } from '../PriceFeed';

/** The app has no price provider: users enter prices by hand. */
export const priceFeed: PriceFeed = {
  isLive: false,
  fetch: feedId => Promise.reject(new Error(`No price provider is configured for feedId ${feedId}`)),
};
