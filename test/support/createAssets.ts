import { createAsset } from './records';

/** Returns assets named "Coin 1", "Coin 2" and so on. */
export function createAssets(assetCount) {
  return Array.from({ length: assetCount }, (_, index) =>
    createAsset({ id: `coin-${index + 1}`, name: `Coin ${index + 1}`, symbol: `C${index + 1}` }),
  );
}
