import { MAX_NAME_LENGTH } from '../limits';
import { fail, succeed } from '../result';
import { truncateCell, rejectValue, type CellReader, type RowResult } from './CellReader';
import type { AssetKind, CsvRow } from './csvTypes';
import { getCoinName, normalizeSymbol, readUnit, splitPair, splitSymbolAndName } from './units';
import { readAssetKind } from './words';

/** An asset as a row names it. Rows with the same `key` belong to one asset. */
export type SourceAsset = {
  key: string;
  symbol: string;
  name: string;
  isin: string;
  /** The id in an export of this app, or of the asset that the user chose for the file. */
  assetId: string;
  kind: AssetKind;
  isKindStated: boolean;
  /** The second half of a pair such as `BTC/EUR`. */
  quoteText: string;
};

const IDENTITY_FIELDS = ['symbol', 'pair', 'isin', 'name', 'assetId'] as const;
const CRYPTO: AssetKind = { assetClass: 'crypto', customType: null, isLiability: false };
const STOCK: AssetKind = { ...CRYPTO, assetClass: 'stock' };

type Identity = Partial<Pick<SourceAsset, 'symbol' | 'name' | 'isin' | 'assetId' | 'quoteText'>>;

function createSourceAsset(
  { symbol = '', name = '', isin = '', assetId = '', quoteText = '' }: Identity,
  statedKind: AssetKind | null,
  isCoin = false,
): SourceAsset {
  const coinName = isin ? undefined : getCoinName(symbol);
  const kind = statedKind ?? (isCoin || coinName ? CRYPTO : STOCK);
  const usableName = name.length <= MAX_NAME_LENGTH ? name : '';
  return {
    key: assetId || `${kind.assetClass}:${symbol || isin || name.toUpperCase()}`,
    symbol: symbol || isin,
    name: usableName || (kind.assetClass === 'crypto' && coinName) || symbol || isin || name,
    isin,
    assetId,
    kind,
    isKindStated: statedKind !== null,
    quoteText,
  };
}

export function createCoinAsset(text: string): SourceAsset {
  const [symbol, name] = splitSymbolAndName(text);
  return createSourceAsset({ symbol: normalizeSymbol(symbol), name }, null, true);
}

/** For a file without an asset column: the coin in a header or a quantity, else the user's choice. */
function readImpliedAsset(reader: CellReader, row: CsvRow): SourceAsset {
  const choice = reader.choices.defaultAsset;
  if (choice && 'assetId' in choice)
    return createSourceAsset({ ...choice, name: choice.assetId }, null);
  if (choice) {
    const { assetClass } = choice;
    const customType = assetClass === 'custom' ? 'other' : null;
    const identity = { name: choice.name.trim(), symbol: choice.symbol?.trim() };
    return createSourceAsset(identity, { assetClass, customType, isLiability: false });
  }
  const coin = [
    /[A-Za-z]*$/.exec(reader.getCell(row, 'quantity').slice(-20))?.[0] ?? '',
    reader.headers[reader.getColumnIndex('quantity')]?.unitText ?? '',
    reader.headers[reader.getColumnIndex('price')]?.unitText ?? '',
  ]
    .map(text => reader.parseCached(readUnit, text)?.code ?? '')
    .find(getCoinName);
  if (!coin) reader.addQuestion({ code: 'defaultAsset' });
  return reader.parseCached(createCoinAsset, coin ?? '?');
}

function readNamedAsset(reader: CellReader, row: CsvRow): RowResult<SourceAsset> {
  const classText = reader.getCell(row, 'assetClass');
  const kind = readAssetKind(classText);
  if (kind === 'unsupported') return fail({ code: 'notTrade', value: truncateCell(classText) });
  const symbolText = reader.getText(row, 'symbol');
  const nameText = reader.getText(row, 'name');
  const assetId = reader.getCell(row, 'assetId');
  if (assetId)
    return succeed(createSourceAsset({ symbol: symbolText, name: nameText, assetId }, kind));

  const pairText = reader.getCell(row, 'pair');
  const pair = splitPair(pairText || symbolText);
  if (pairText && !pair) return rejectValue('pair', pairText, 'invalid');
  if (pair && (pairText || getCoinName(pair.base))) {
    const identity = { symbol: pair.base, quoteText: pair.quote };
    return succeed(createSourceAsset(identity, kind, true));
  }
  // Yahoo's cash rows, and currency conversions such as `EUR.USD`.
  const isConversion =
    symbolText.split(/[./]/).filter(code => readUnit(code)?.isCurrency).length > 1;
  if (symbolText.startsWith('$$') || isConversion)
    return fail({ code: 'notTrade', value: truncateCell(symbolText) });

  const [symbolPart, namePart] = splitSymbolAndName(symbolText);
  const [name = ''] = (nameText || namePart).split('\n');
  const isin = reader.getCell(row, 'isin').toUpperCase();
  const coinOfName = !isin && getCoinName(normalizeSymbol(name)) ? normalizeSymbol(name) : '';
  const symbol = normalizeSymbol(symbolPart) || coinOfName;
  if (!symbol && !isin && !name) return rejectValue('symbol', '', 'required');
  return succeed(createSourceAsset({ symbol, name: name.trim(), isin }, kind));
}

/** Returns a function that reads the asset of a row, once per distinct spelling. */
export function createAssetReader(reader: CellReader): (row: CsvRow) => RowResult<SourceAsset> {
  if (!IDENTITY_FIELDS.some(field => reader.hasField(field)))
    return row => succeed(readImpliedAsset(reader, row));
  const fields = [...IDENTITY_FIELDS, 'assetClass' as const].filter(name => reader.hasField(name));
  const results = new Map<string, RowResult<SourceAsset>>();
  return row => {
    const spelling = fields.map(field => reader.getCell(row, field)).join('\0');
    const result = results.get(spelling) ?? readNamedAsset(reader, row);
    results.set(spelling, result);
    return result;
  };
}
