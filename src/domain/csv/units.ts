import { isCurrencyCode, USD } from '../currencies';

/** A currency or a coin. An amount in this unit is multiplied by 10^`exponent` to give `code`. */
export type Unit = { code: string; exponent: number; isCurrency: boolean };

const COIN_NAMES = new Map(
  `BTC Bitcoin, ETH Ethereum, SOL Solana, XRP XRP, BNB BNB, ADA Cardano, DOGE Dogecoin, DOT Polkadot,
  LTC Litecoin, BCH Bitcoin Cash, XMR Monero, XLM Stellar, AVAX Avalanche, LINK Chainlink, TRX TRON,
  MATIC Polygon, ATOM Cosmos, SHIB Shiba Inu, UNI Uniswap, ETC Ethereum Classic, ALGO Algorand,
  XTZ Tezos, ZEC Zcash, USDT Tether, USDC USD Coin, DAI Dai`
    .split(',')
    .map(entry => {
      const [symbol = '', ...nameWords] = entry.trim().split(' ');
      return [symbol, nameWords.join(' ')];
    }),
);
const COIN_ALIASES = new Map([
  ...[...COIN_NAMES].map(([symbol, name]) => [name.toUpperCase(), symbol] as const),
  ...Object.entries({ XBT: 'BTC', XDG: 'DOGE', '₿': 'BTC', ビットコイン: 'BTC', 比特币: 'BTC' }),
]);
const DOLLAR_STABLECOINS = ['USDT', 'USDC', 'BUSD', 'FDUSD', 'TUSD', 'DAI'];

const CURRENCY_ALIASES = new Map([
  ...DOLLAR_STABLECOINS.map(coin => [coin, USD] as const),
  ...`€ EUR,EURO EUR,EUROS EUR,£ GBP,US$ USD,$US USD,C$ CAD,CA$ CAD,A$ AUD,AU$ AUD,NZ$ NZD,HK$ HKD,\
S$ SGD,NT$ TWD,R$ BRL,MX$ MXN,₹ INR,₩ KRW,₺ TRY,₽ RUB,₪ ILS,฿ THB,ZŁ PLN,KČ CZK,FR CHF,円 JPY,\
日本円 JPY,JP¥ JPY,CN¥ CNY,RMB CNY,人民币 CNY,美元 USD,米ドル USD,港币 HKD,港元 HKD,欧元 EUR,ユーロ EUR`
    .split(',')
    .map(entry => entry.split(' ') as [string, string]),
]);

/** Signs that several currencies use, with those currencies. */
const SHARED_SIGNS = new Map([
  ['$', ['USD', 'CAD', 'AUD', 'NZD', 'HKD', 'SGD', 'TWD', 'MXN', 'ARS', 'CLP', 'COP', 'BRL']],
  ['¥', ['JPY', 'CNY']],
  ['元', ['CNY', 'TWD', 'HKD']],
  ['KR', ['SEK', 'NOK', 'DKK', 'ISK']],
]);

export function listCurrenciesOfSign(text: string): readonly string[] | undefined {
  return SHARED_SIGNS.get(text.toUpperCase());
}

export function getCoinName(symbol: string): string | undefined {
  return COIN_NAMES.get(symbol);
}

export function normalizeSymbol(text: string): string {
  const symbol = text.normalize('NFKC').toUpperCase();
  return COIN_ALIASES.get(symbol) ?? symbol;
}

/** Returns the symbol and name of `SOL (Solana)`; the name is empty without parentheses. */
export function splitSymbolAndName(text: string): [string, string] {
  const match = /^(\S{1,20}) \(([^()]+)\)$/.exec(text);
  return [match?.[1] ?? text, match?.[2] ?? ''];
}

/** Reads a currency's code or sign, or a coin's symbol. Dollar stablecoins count as USD. */
export function readUnit(text: string): Unit | null {
  const [label] = splitSymbolAndName(text);
  const code = normalizeSymbol(label).replace(/\.$/, '');
  // `GBp` differs from `GBP` only in letter case.
  if (label === 'GBp' || label === 'p' || code === 'GBX' || code === 'PENCE')
    return { code: 'GBP', exponent: -2, isCurrency: true };
  if (/^(SATS?|SATOSHIS?)$/.test(code)) return { code: 'BTC', exponent: -8, isCurrency: false };
  const currency = CURRENCY_ALIASES.get(code) ?? code;
  if (isCurrencyCode(currency)) return { code: currency, exponent: 0, isCurrency: true };
  if (SHARED_SIGNS.has(code)) return null;
  return /^\d{0,7}[A-Z]{2}[A-Z\d]{0,8}$/.test(code)
    ? { code, exponent: 0, isCurrency: false }
    : null;
}

/** Tests whether `text` is a currency, a shared sign or a well-known coin. */
export function isKnownUnit(text: string): boolean {
  const unit = readUnit(text);
  return unit ? unit.isCurrency || COIN_NAMES.has(unit.code) : SHARED_SIGNS.has(text.toUpperCase());
}

/** Splits `XBT/USD`, `BTC-USD`, `BTCUSDT` or `XXBTZEUR` into the asset and the unit of its price. */
export function splitPair(text: string): { base: string; quote: string } | null {
  const pair = text.toUpperCase();
  const match =
    /^([A-Z\d.]{1,20}) ?[/_-] ?([A-Z]{3,5})$/.exec(pair) ??
    /^X([A-Z]{3})[XZ]([A-Z]{3})$/.exec(pair);
  if (match) return { base: normalizeSymbol(match[1] ?? ''), quote: match[2] ?? '' };

  const splits = [5, 4, 3]
    .filter(length => pair.length >= length + 2)
    .map(length => ({ base: normalizeSymbol(pair.slice(0, -length)), quote: pair.slice(-length) }))
    .filter(({ quote }) => isKnownUnit(quote));
  // `DOTUSD` is DOT in USD, not DO in TUSD.
  return splits.find(({ base }) => COIN_NAMES.has(base)) ?? splits.at(-1) ?? null;
}
