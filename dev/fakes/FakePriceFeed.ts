import type { Clock } from '../../src/platform/Clock';
import type { PriceFeed, Quote } from '../../src/platform/PriceFeed';

/** `absent` behaves like the shipped build, which has no provider. */
export const FEED_MODES = ['absent', 'prices', 'timeout', 'refusal'] as const;

export class FakePriceFeed implements PriceFeed {
  mode: (typeof FEED_MODES)[number] = 'prices';
  prices = new Map([
    ['bitcoin', '80000'],
    ['ethereum', '4000'],
  ]);

  constructor(private readonly clock: Clock) {}

  get isLive(): boolean {
    return this.mode !== 'absent';
  }

  fetch(feedId: string): Promise<Quote> {
    if (this.mode === 'timeout') return new Promise(() => undefined);
    const price = this.mode === 'prices' ? this.prices.get(feedId) : undefined;
    if (price === undefined)
      return Promise.reject(new Error(`No quote for feedId ${feedId} in mode ${this.mode}`));
    return Promise.resolve({ price, asOf: this.clock.getNow().toISOString() });
  }
}
