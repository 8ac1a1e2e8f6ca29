import type { CsvField } from './csvTypes';

/**
 * Header names by field, best first. Fields claim their columns in this order. Case, accents,
 * punctuation and a currency or coin in the header are ignored.
 */
export const COLUMN_SYNONYMS: Record<CsvField, string> = {
  date: `trade date, transaction date, execution date, purchase date, buy date, date bought,
    date of purchase, date purchased, activity date, run date, auto-invest date, date/time,
    date & time, date and time, date, timestamp, executed at, time entered, handelsdatum, kaufdatum,
    datum, date d'opération, fecha, data, dato, 約定日, 約定日時, 取引日, 取引日時, 購入日, 日付, 日時,
    年月日, 成交日期, 交易日期, 买入日期, 日期, 成交时间, 交易时间, 成交時間, time, 时间, 時間, day,
    created at, when`,
  time: 'time, trade time, uhrzeit, zeit, tijd, heure, hora, ora, 時刻, 時間, 成交时间, 时间',
  side: `side, buy/sell, buy or sell, b/s, action, trans code, transaction type, activity type,
    trade type, way, direction, event, type, tag, operation, transaction, activity, typ, art, aktion,
    transaktion, transactietype, soort, sens, tipo, operación, operação, operazione, 売買, 売買区分,
    取引区分, 取引種別, 取引, 種別, 種類, 区分, 买卖, 买卖方向, 买卖标志, 買賣, 買賣別, 方向, 交易类型,
    交易類型, 操作, 类型, 類型, 业务名称`,
  symbol: `symbol, ticker, ticker symbol, stock symbol, code, asset, coin, holding coin,
    base currency (name), base currency, base asset, instrument, crypto, cryptocurrency, token, stock,
    symbool, symbole, símbolo, kürzel, 銘柄コード, ティッカー, コード, シンボル, 证券代码, 股票代码,
    基金代码, 代码, 代碼, 代號, 股票代號`,
  isin: 'isin, cusip, wkn',
  pair: 'pair, trading pair, currency pair, market, 通貨ペア, 交易对, 交易對',
  name: `name, asset name, security name, investment name, security description, product, security,
    company, fund, investment, holding, wertpapiername, wertpapier, bezeichnung, produkt, naam, nom,
    produit, titre, nombre, producto, nome, produto, 銘柄名, 銘柄, ファンド名, 名称, 名前, 資産, 证券名称,
    股票名称, 基金名称, 名稱, 股票名稱, 资产`,
  quantity: `quantity, qty, quantity transacted, shares, no. of shares, number of shares, units,
    unit count, base amount, executed, filled, vol, size, coins, number, quantity bought,
    units bought, shares bought, stück, stückzahl, anzahl, menge, aantal, quantité, cantidad, número,
    quantidade, quantità, antal, 数量, 約定数量, 購入数量, 株数, 枚数, 成交数量, 买入数量, 數量, 成交數量,
    股数, 股數, 份额, volume`,
  price: `purchase price, trade price, t. price, average price, avg price, fill price,
    execution price, unit price, price per share, price per unit, price per coin, price / share,
    share price, price at transaction, spot price at transaction, buy price, cost per share,
    unit cost, price, kurs, kaufkurs, preis, stückpreis, koers, prijs, cours, prix, prix unitaire,
    precio, preço, prezzo, pris, 約定単価, 約定価格, 購入単価, 購入価格, 取得単価, 単価, 価格, 約定レート,
    成交价, 成交价格, 成交均价, 成交價, 买入价, 单价, 單價, 价格, 價格`,
  subtotal: `subtotal, gross amount, gross, principal amount, quote amount, trade money, notional,
    kurswert, 約定金額, 約定代金, 成交金额, 成交金額`,
  total: `total (inclusive of fees and/or spread), total (inclusive of fees), net amount, net total,
    amount paid, amount spent, amount invested, amount per period, paid, spent, invested, total,
    total amount, total cost, total paid, total spent, total price, cost, proceeds, waarde (netto),
    gesamtbetrag, betrag, gesamt, summe, bedrag, totaal, montant, importe, importo, totale, 受渡金額,
    購入金額, 支払金額, 購入額, 投資額, 金額, 合計, 发生金额, 买入金额, 金额, 总额, 總額, 总金额`,
  fee: `fee, fees, commission, commissions, comm, fees & comm, comm/fee, commissions and fees,
    commission fees, ib commission, fees and/or spread, trading fee, trading fees, fee amount,
    fee paid, fees paid, transaction fee, transaction fees, transaction costs,
    transaction and/or third party fees, brokerage, charges, costs, currency conversion fee,
    finra fee, stamp duty, stamp duty reserve tax, french transaction tax, tax, taxes, gebühr,
    gebühren, provision, steuern, transaktionskosten, kosten, transactiekosten, belasting, frais,
    comisión, comisiones, comissão, taxas, commissioni, courtage, 手数料, 手数料等, 消費税, 手续费,
    手續費, 佣金, 费用, 印花税, 过户费, 交易稅`,
  currency: `currency, price currency, spot price currency, currency primary, transaction currency,
    trade currency, quote currency, ccy, curr, buchungswährung, währung, valuta, munt, devise, moneda,
    divisa, moeda, 通貨, 決済通貨, 货币, 貨幣, 币种, 幣別`,
  feeCurrency: 'fee currency, fee currency (name), fee coin, fee asset, commission currency',
  usdRate: 'usd rate, usd per unit',
  note: `note, notes, comment, comments, memo, remark, remarks, notiz, bemerkung, kommentar,
    opmerking, notitie, commentaire, nota, notas, メモ, 備考, 备注, 備註`,
  status: 'status, state, data discriminator, ステータス, 状態, 状态, 狀態',
  assetClass: `asset class, asset category, asset type, base type, instrument type, 資産クラス,
    资产类别`,
  sentAmount: 'sent amount, sent quantity',
  sentCurrency: 'sent currency',
  receivedAmount: 'received amount, received quantity',
  receivedCurrency: 'received currency',
  assetId: 'evenpace asset id',
  assetCurrency: 'asset currency',
  splitNumerator: 'split numerator',
  splitDenominator: 'split denominator',
};

/**
 * Beside a coin, as in `BTC bought`, these name a quantity; beside a currency, a total. The empty
 * entry is a header that holds only the unit.
 */
export const UNIT_DEPENDENT_SYNONYMS = `bought, purchased, received, amount bought, stacked, gekauft,
  gekocht, 購入量, 买入, amount, betrag, , total`;

/** These name the total only in a file without prices; beside a price they may be a current value. */
export const VALUE_SYNONYMS = 'value, wert, waarde, valeur, valor, cost basis';

export const DESCRIPTION_SYNONYMS = 'description, beschreibung, omschrijving, 摘要';

/** Every header of one entry marks a ledger that spreads a trade over several rows. */
export const MULTI_ROW_SIGNATURES = [
  'refid, asset, amount',
  'coin, change',
  'isin, balance',
  'isin, saldo',
  'isin, solde',
];
