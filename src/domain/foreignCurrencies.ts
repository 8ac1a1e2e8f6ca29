import { USD } from './currencies';
import type { Portfolio } from './portfolio';

/** Lists, alphabetically, the currencies other than USD that have an asset or a rate. */
export function listForeignCurrencies({ holdings, rates }: Portfolio): string[] {
  const assetCurrencies = [...holdings.values()].map(({ asset }) => asset.currency);
  return [...new Set([...assetCurrencies, ...rates.keys()])].filter(code => code !== USD).sort();
}
