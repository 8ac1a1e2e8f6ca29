import type { FieldError } from '../fieldSchemas';
import type { Tier } from '../limits';
import type { Portfolio } from '../portfolio';
import type { Asset, AssetClass, Split, Trade } from '../records';

/** The meanings that a user commonly assigns to a column. */
const COMMON_CSV_FIELDS = [
  'date',
  'side',
  'symbol',
  'name',
  'quantity',
  'price',
  'total',
  'fee',
  'currency',
  'note',
] as const;

export const CSV_FIELDS = [
  ...COMMON_CSV_FIELDS,
  'time',
  'isin',
  'pair',
  'subtotal',
  'feeCurrency',
  'usdRate',
  'status',
  'assetClass',
  'sentAmount',
  'sentCurrency',
  'receivedAmount',
  'receivedCurrency',
  'assetId',
  'assetCurrency',
  'splitNumerator',
  'splitDenominator',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

/** One entry per column; null ignores the column. Only `fee` can repeat: its columns are summed. */
export type ColumnMapping = readonly (CsvField | null)[];

export type CsvRow = {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: readonly string[];
  /** Set when the cells do not belong under the header, whatever the mapping. */
  defect: 'otherTable' | 'columnCount' | null;
};

export type CsvTable = {
  header: readonly string[];
  rows: readonly CsvRow[];
  proposedMapping: ColumnMapping;
};

export type CsvTableFailure =
  | { code: 'csvEmpty' | 'csvNotText' | 'csvNoHeader' | 'csvMultiRowTrades' | 'csvTooManyRows' }
  | { code: 'csvMalformedQuotes'; line: number };

export type NumberStyle = 'decimalPoint' | 'decimalComma';
export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export type CsvChoices = {
  /** Defaults to the table's proposed mapping. */
  mapping?: ColumnMapping;
  numberStyle?: NumberStyle;
  dateOrder?: DateOrder;
  totalIncludesFee?: boolean;
  /** For amounts that name no currency, or only a shared sign such as $ or ¥. */
  currency?: string;
  /** For a file that names no asset. */
  defaultAsset?: { assetId: string } | { name: string; symbol?: string; assetClass: AssetClass };
  /** By `PlannedAsset.key`: use an existing asset, or create one of this class. */
  assets?: Readonly<Record<string, { assetId: string } | { assetClass: AssetClass }>>;
  /** USD per unit as a plain decimal, by `RequiredRate.currency`. */
  rates?: Readonly<Record<string, string>>;
};

export type CsvPlanState = { portfolio: Portfolio; tier: Tier; today: string };

type Example = { line: number; value: string };

/** Each code but the first and last is answered by the `CsvChoices` property of the same name. */
export type CsvQuestion =
  | { code: 'missingColumns'; fields: CsvField[] }
  | ({ code: 'numberStyle' | 'totalIncludesFee' | 'currency' } & Example)
  | ({ code: 'dateOrder'; options: { order: DateOrder; date: string }[] } & Example)
  | { code: 'defaultAsset' }
  /** Several existing assets fit `value`. Answered by `assets[key]`. */
  | ({ code: 'ambiguousAsset'; key: string; assetIds: string[] } & Example);

export type SkipReason =
  /** A dividend, transfer, cancelled order, option or footer; `value` is the cell that says so. */
  | { code: 'notTrade'; value: string }
  /** A broker's split row, which has no ratio. The user records the split on the asset. */
  | { code: 'splitWithoutRatio' }
  | { code: 'otherTable' | 'columnCount' | 'duplicate' }
  | { code: 'invalidValue'; field: CsvField; value: string; reason: FieldError }
  | { code: 'pricedInCoin'; coin: string }
  /** `calculated` is quantity × price. */
  | { code: 'totalMismatch'; calculated: string; total: string }
  | { code: 'exceedsHoldings'; heldQuantity: string };

export type SkippedRow = { line: number; reason: SkipReason };

export type AssetKind = Pick<Asset, 'assetClass' | 'customType' | 'isLiability'>;
export type AssetDescription = AssetKind & Pick<Asset, 'name' | 'symbol' | 'currency'>;

export type PlannedAsset = AssetDescription & {
  key: string;
  /** The existing asset that receives the trades; null creates the described one. */
  match: Asset | null;
  /** Trades to add. An asset without any is listed so that its match can be changed. */
  tradeCount: number;
};

type PlannedRow = { line: number; assetKey: string };

export type PlannedTrade = PlannedRow &
  Pick<Trade, 'side' | 'tradeDate' | 'quantity' | 'unitPrice' | 'fee' | 'currency' | 'note'> & {
    /** Null until the user supplies the required rate. */
    usdRate: string | null;
  };

export type PlannedSplit = PlannedRow & Pick<Split, 'date' | 'numerator' | 'denominator'>;

/** A currency, or a coin in which a fee was paid, with no stored rate early enough. */
export type RequiredRate = {
  currency: string;
  firstDate: string;
  /** The rate from the choices, or null while it is absent or invalid. */
  usdPerUnit: string | null;
};

export type CsvBlocker =
  | { code: 'csvNothingToImport' | 'assetLimit' | 'tradeLimit' }
  | { code: 'rateRequired'; currency: string };

export type CsvPreview = {
  /** Oldest first. */
  trades: PlannedTrade[];
  splits: PlannedSplit[];
  assets: PlannedAsset[];
  /** Those of `assets` that the import creates. */
  newAssets: PlannedAsset[];
  requiredRates: RequiredRate[];
  /** In line order. */
  skippedRows: SkippedRow[];
  /** Set when `choices.currency` decided a currency, or could: a bare $ is USD by default. */
  defaultCurrency: string | null;
  blocker: CsvBlocker | null;
};

export type CsvPlan =
  { status: 'questions'; questions: CsvQuestion[] } | { status: 'preview'; preview: CsvPreview };
