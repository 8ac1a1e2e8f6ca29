import type { TradeSide } from '../records';
import type { AssetKind } from './csvTypes';

/** Removes case, accents, full-width forms and punctuation other than currency and percent signs. */
export function normalizeWords(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200f\ufeff]/g, '')
    .replace(/[\s_\-–./\\()[\]&,:;'"#*?・【】]+/g, ' ')
    .trim();
}

/** Returns the form in which labels are compared, so that `TradeDate` equals `trade_date`. */
export function toLookupKey(text: string): string {
  return normalizeWords(text).replaceAll(' ', '');
}

export function listLookupKeys(commaSeparatedLabels: string): string[] {
  return commaSeparatedLabels.split(',').map(toLookupKey);
}

const BUY_WORDS = new Set(
  listLookupKeys(`buy, b, bought, bot, purchase, purchased, dca, reinvest shares, kauf, kaufen,
    sparplan, koop, aankoop, achat, acheter, compra, comprar, acquisto, köp, køb, kjøp, kupno, 買,
    買い, 買付, 買い付け, 購入, 現物買, 株式現物買, 積立, 买, 买入, 買入, 買進, 购买, 購買, 申购, 申購,
    定投, 证券买入`),
);
const SELL_WORDS = new Set(
  listLookupKeys(`sell, s, sold, sld, sale, verkauf, verkaufen, verkoop, vente, vendre, venta, venda,
    vender, vendita, sälj, salg, sprzedaż, 売, 売り, 売付, 売却, 現物売, 株式現物売, 解約, 卖, 卖出, 賣,
    賣出, 出售, 赎回, 贖回, 证券卖出`),
);
const ORDER_TYPE_WORDS = /\b(market|limit|stop|advanced?|trade|recurring|spot|order)\b/g;

/** Returns null for any other activity, such as a dividend, a transfer or `Buy to Open`. */
export function readSideWord(text: string): TradeSide | 'split' | null {
  const words = normalizeWords(text);
  const key = words.replace(ORDER_TYPE_WORDS, '').replaceAll(' ', '');
  if (BUY_WORDS.has(key) || /^(you bought|reinvestment)\b/.test(words)) return 'buy';
  if (SELL_WORDS.has(key) || /^you sold\b/.test(words)) return 'sell';
  return /^(stock |reverse |aktien)?split\b|^(株式分割|拆股)$/.test(words) ? 'split' : null;
}

const COMPLETED_WORDS = new Set(
  listLookupKeys(`success, successful, settled, filled, complete, completed, executed, confirmed,
    done, ok, order, ausgeführt, uitgevoerd, exécuté, completado, 約定, 約定済, 完了, 成功, 成交, 已成交,
    全部成交, 已完成`),
);

export function isCompletedStatus(text: string): boolean {
  return text === '' || COMPLETED_WORDS.has(toLookupKey(text));
}

const KIND_PATTERNS: [RegExp, AssetKind['assetClass'], AssetKind['customType']][] = [
  [/^(crypto|krypto|coin|暗号資産|仮想通貨|加密)/, 'crypto', null],
  [/^(stock|share|equit|etf|aktie|aandel|株|股票)/, 'stock', null],
  [/^(cash|現金|现金)/, 'custom', 'cash'],
  [/^(fund|mutualfund|fonds|投資信託|基金)/, 'custom', 'fund'],
  [/^(property|realestate|不動産|房产)/, 'custom', 'property'],
  [/^privateequity/, 'custom', 'privateEquity'],
  [/^other/, 'custom', 'other'],
  [/^(custom|loan|liability)/, 'custom', null],
];

/** Reads an asset class cell. Derivatives and currency conversions are `unsupported`. */
export function readAssetKind(text: string): AssetKind | 'unsupported' | null {
  const key = toLookupKey(text);
  if (/forex|fiat|option|future|cfd|^(opt|fut|fx)$/.test(key)) return 'unsupported';
  const match = KIND_PATTERNS.find(([pattern]) => pattern.test(key));
  if (!match) return null;
  const [, assetClass, customType] = match;
  const isLiability = assetClass === 'custom' && /loan|liability/.test(key);
  return { assetClass, customType, isLiability };
}
