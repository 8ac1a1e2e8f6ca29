import { priceFeed } from '../../src/platform/ios/priceFeed';

test('is not live and rejects a request for a quote', async () => {
  expect(priceFeed.isLive).toBe(false);
  await expect(priceFeed.fetch('bitcoin')).rejects.toThrow('feedId bitcoin');
});
