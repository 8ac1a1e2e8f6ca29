import {
  COLUMN_SYNONYMS,
  DESCRIPTION_SYNONYMS,
  UNIT_DEPENDENT_SYNONYMS,
  VALUE_SYNONYMS,
} from './columnSynonyms';
import type { ColumnMapping, CsvField, CsvRow } from './csvTypes';
import { isKnownUnit, readUnit } from './units';
import { listLookupKeys, readSideWord, toLookupKey } from './words';

/** `key` is the whole header; `label` is the header without its unit, as `total` of `Total (EUR)`. */
export type ParsedHeader = { key: string; label: string; unitText: string };

type Mapping = (CsvField | null)[];

const MAX_HEADER_LENGTH = 100;
const SAMPLE_ROW_COUNT = 200;
const FIELD_SYNONYMS = Object.entries(COLUMN_SYNONYMS).map(
  ([field, labels]) => [field as CsvField, listLookupKeys(labels)] as const,
);
const UNIT_DEPENDENT_KEYS = listLookupKeys(UNIT_DEPENDENT_SYNONYMS);
const VALUE_KEYS = listLookupKeys(VALUE_SYNONYMS);
const DESCRIPTION_KEYS = listLookupKeys(DESCRIPTION_SYNONYMS);
const KNOWN_KEYS = new Set(FIELD_SYNONYMS.flatMap(([, keys]) => keys));
const IGNORED_HEADER_WORDS = /^(utc|gmt|jst|株|股|税込)$/i;

export function parseHeader(text: string): ParsedHeader {
  const header = text.slice(0, MAX_HEADER_LENGTH).normalize('NFKC');
  const key = toLookupKey(header);
  if (KNOWN_KEYS.has(key)) return { key, label: key, unitText: '' };
  const words = (header.match(/[A-Za-z\u00c0-\u024f]+\$?|[^\sA-Za-z()[\]_/.,:-]+/g) ?? []).filter(
    word => !IGNORED_HEADER_WORDS.test(word),
  );
  const units = words.filter(isKnownUnit);
  // In `BTC price (EUR)` the currency is the unit.
  const unitText = units.find(word => readUnit(word)?.isCurrency !== false) ?? units[0] ?? '';
  const label = words.filter(word => !units.includes(word)).join(' ');
  return { key, label: toLookupKey(label.replace(/ (in|per)$/i, '')), unitText };
}

/** A cell that holds only a unit does not count, because data rows have such cells too. */
export function countKnownHeaders(cells: readonly string[]): number {
  return cells
    .map(parseHeader)
    .filter(({ label }) => KNOWN_KEYS.has(label) || (label && UNIT_DEPENDENT_KEYS.includes(label)))
    .length;
}

/** Gives `field` to one column, and takes it from the column that had it unless it is `fee`. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: CsvField | null,
): ColumnMapping {
  return mapping.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field && field !== 'fee' ? null : current;
  });
}

/** A trade needs a date, and two of quantity, price and total or both sides of an exchange. */
export function listMissingFields(mapping: ColumnMapping): CsvField[] {
  const isMissing = (field: CsvField) => !mapping.includes(field);
  const exchangeFields: CsvField[] = [
    'sentAmount',
    'sentCurrency',
    'receivedAmount',
    'receivedCurrency',
  ];
  const hasTotal = mapping.includes('total') || mapping.includes('subtotal');
  const missingAmounts = (['quantity', 'price'] as const).filter(isMissing);
  const hasAmounts = missingAmounts.length <= Number(hasTotal) || !exchangeFields.some(isMissing);
  const requiredAmounts = hasTotal ? (['quantity'] as const) : missingAmounts;
  return [...(['date'] as const).filter(isMissing), ...(hasAmounts ? [] : requiredAmounts)];
}

function mapByName(headers: readonly ParsedHeader[]): Mapping {
  const mapping: Mapping = headers.map(() => null);
  function claimColumn(
    field: CsvField,
    keys: readonly string[],
    isEligible = headers.map(Boolean),
  ) {
    for (const key of keys) {
      headers.forEach(({ label }, index) => {
        if (label !== key || mapping[index] || !isEligible[index]) return;
        if (field === 'fee' || !mapping.includes(field)) mapping[index] = field;
      });
    }
  }
  const isCoin = headers.map(({ unitText }) => readUnit(unitText)?.isCurrency === false);
  const isMoney = headers.map(({ unitText }, index) => unitText !== '' && !isCoin[index]);
  const isNotCoin = isCoin.map(value => !value);

  for (const [field, keys] of FIELD_SYNONYMS) {
    if (field === 'pair' && (mapping.includes('symbol') || mapping.includes('isin'))) continue;
    claimColumn(field, keys, field === 'total' ? isNotCoin : undefined);
  }
  claimColumn('quantity', UNIT_DEPENDENT_KEYS, isCoin);
  claimColumn('total', UNIT_DEPENDENT_KEYS, isMoney);
  if (!mapping.includes('price')) claimColumn('total', VALUE_KEYS, isNotCoin);
  // A bare `Amount` is whichever of the two the file lacks; with neither, the user decides.
  if (mapping.includes('quantity')) claimColumn('total', ['amount'], isNotCoin);
  else if (mapping.includes('total')) claimColumn('quantity', ['amount']);

  // With no price to check it against, a `Total` beside another sum of money may be a running total.
  const totalIndex = mapping.indexOf('total');
  const hasOtherSum = headers.some(
    ({ label }, index) =>
      !mapping[index] &&
      (isMoney[index] ? ['', 'amount'].includes(label) : label === 'amount' && !isCoin[index]),
  );
  if (hasOtherSum && headers[totalIndex]?.label === 'total' && !mapping.includes('price'))
    mapping[totalIndex] = null;
  return mapping;
}

/** Prefers a column that holds side words over one that is only named like a side, as `Type` is. */
function findSideColumn(mapping: Mapping, sample: readonly CsvRow[]): number {
  const namedIndex = mapping.indexOf('side');
  function holdsSideWords(index: number): boolean {
    const texts = sample.flatMap(({ cells }) => cells[index] || []);
    const sideWords = texts.filter(readSideWord);
    // A `B` or an `S` among other values may be any code.
    return sideWords.some(word => !/^[bs]$/i.test(word) || sideWords.length === texts.length);
  }
  if (namedIndex >= 0 && holdsSideWords(namedIndex)) return namedIndex;
  const index = mapping.findIndex((field, column) => !field && holdsSideWords(column));
  return index >= 0 ? index : namedIndex;
}

/** Tests whether the column repeats one text per asset, as a name does and a note does not. */
function holdsAssetNames(
  mapping: ColumnMapping,
  index: number,
  sample: readonly CsvRow[],
): boolean {
  const assetIndex = mapping.indexOf(mapping.includes('symbol') ? 'symbol' : 'isin');
  const sideIndex = mapping.indexOf('side');
  if (assetIndex < 0 || mapping.includes('name')) return false;
  const names = new Map<string | undefined, string>();
  return sample
    .filter(({ cells }) => sideIndex < 0 || readSideWord(cells[sideIndex] ?? ''))
    .every(({ cells }) => {
      const [name = ''] = (cells[index] ?? '').split('\n');
      const knownName = names.get(cells[assetIndex]) ?? name;
      names.set(cells[assetIndex], name);
      return name !== '' && name === knownName;
    });
}

/** Proposes a mapping from the header's names and, where a name is not enough, the first rows. */
export function proposeMapping(header: readonly string[], rows: readonly CsvRow[]): ColumnMapping {
  const headers = header.map(parseHeader);
  const sample = rows.slice(0, SAMPLE_ROW_COUNT).filter(row => !row.defect);
  const namedMapping = mapByName(headers);
  const mapping = assignColumn(namedMapping, findSideColumn(namedMapping, sample), 'side');

  const descriptionIndex = headers.findIndex(({ key }) => DESCRIPTION_KEYS.includes(key));
  const noteIndex = mapping.indexOf('note');
  if (descriptionIndex >= 0 && !mapping[descriptionIndex]) {
    if (holdsAssetNames(mapping, descriptionIndex, sample))
      return assignColumn(mapping, descriptionIndex, 'name');
    if (noteIndex < 0) return assignColumn(mapping, descriptionIndex, 'note');
  }
  const hasOnlyIsin = !mapping.includes('symbol') && noteIndex >= 0;
  return hasOnlyIsin && holdsAssetNames(mapping, noteIndex, sample)
    ? assignColumn(mapping, noteIndex, 'name')
    : mapping;
}
