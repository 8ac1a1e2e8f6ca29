import Papa from 'papaparse';
import { MAX_TRADE_COUNT } from '../limits';
import { fail, succeed, type Result } from '../result';
import { countKnownHeaders, listMissingFields, proposeMapping } from './columnMapping';
import { MULTI_ROW_SIGNATURES } from './columnSynonyms';
import type { CsvRow, CsvTable, CsvTableFailure } from './csvTypes';
import { listLookupKeys, toLookupKey } from './words';

/** Leaves room for the split rows of an export that holds the maximum number of trades. */
export const MAX_CSV_ROW_COUNT = MAX_TRADE_COUNT + 10_000;
/** Bounds the parse of a file of mostly empty lines. */
const MAX_LINE_COUNT = MAX_CSV_ROW_COUNT * 3;
const MAX_COLUMN_COUNT = 200;
const DELIMITERS = [',', ';', '\t', '|'];
/** Statements put other tables, such as holdings, above the trades. */
const HEADER_SEARCH_ROW_COUNT = 1000;
const HEADER_SEARCH_LENGTH = 256 * 1024;
const MIN_HEADER_COLUMN_COUNT = 3;
/** Ranks a header that maps every required field above any that does not. */
const COMPLETE_HEADER_SCORE = 1_000_000;

type HeaderCandidate = { delimiter: string; rowIndex: number; score: number };

function parseRecords(text: string, delimiter: string, maxRowCount: number) {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: maxRowCount });
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

function isDataCell(cell: string): boolean {
  return /^\W{0,3}\d[\d.,/: -]*\W{0,3}$|\d[.,/:-]\d/.test(cell.trim().slice(0, 40));
}

function canBeHeader(cells: readonly string[]): boolean {
  return (
    cells.length <= MAX_COLUMN_COUNT &&
    !cells.some(isDataCell) &&
    countFilledCells(cells) >= MIN_HEADER_COLUMN_COUNT
  );
}

/** Returns the first complete header, else the row with the most known names, else the widest. */
function findHeader(text: string, delimiter: string): HeaderCandidate {
  const records = parseRecords(text, delimiter, HEADER_SEARCH_ROW_COUNT).data;
  let best = { delimiter, rowIndex: -1, score: 0 };
  let hasSeenData = false;
  for (const [rowIndex, cells] of records.entries()) {
    if (!canBeHeader(cells)) {
      hasSeenData ||= cells.filter(isDataCell).length >= MIN_HEADER_COLUMN_COUNT;
      continue;
    }
    const knownCount = countKnownHeaders(cells);
    if (hasSeenData && knownCount < MIN_HEADER_COLUMN_COUNT) continue;
    const score = knownCount * MAX_COLUMN_COUNT + countFilledCells(cells);
    if (knownCount > 0 && listMissingFields(proposeMapping(cells, [])).length === 0)
      return { delimiter, rowIndex, score: score + COMPLETE_HEADER_SCORE };
    if (score > best.score) best = { delimiter, rowIndex, score };
  }
  return best;
}

function numberRows(records: readonly string[][]): CsvRow[] {
  let nextLine = 1;
  return records.map(cells => {
    const line = nextLine++;
    for (const cell of cells) {
      if (cell.includes('\n')) nextLine += cell.split('\n').length - 1;
    }
    return { line, cells: cells.map(cell => cell.trim()), defect: null };
  });
}

/** Flags the rows below a different header, and rows that an unquoted delimiter has shifted. */
function markDefects(header: readonly string[], rows: readonly CsvRow[], delimiter: string) {
  const getHeaderKey = (cells: readonly string[]) => cells.map(toLookupKey).join(' ').trim();
  const headerKey = getHeaderKey(header);
  // An empty extra cell is a trailing delimiter, unless a number's comma may have produced it.
  const allowsEmptyExtras =
    delimiter !== ',' || !rows.some(({ cells }) => cells.length === header.length);
  let isOtherTable = false;
  return rows.map((row): CsvRow => {
    const { cells } = row;
    if (canBeHeader(cells) && countKnownHeaders(cells) >= MIN_HEADER_COLUMN_COUNT)
      isOtherTable = getHeaderKey(cells) !== headerKey;
    if (isOtherTable) return { ...row, defect: 'otherTable' };
    const isTooWide =
      cells.length > header.length &&
      (!allowsEmptyExtras || countFilledCells(cells.slice(header.length)) > 0);
    return isTooWide ? { ...row, defect: 'columnCount' } : row;
  });
}

function isMultiRowLedger(header: readonly string[]): boolean {
  const keys = header.map(toLookupKey);
  return MULTI_ROW_SIGNATURES.some(labels =>
    listLookupKeys(labels).every(key => keys.includes(key)),
  );
}

/** Finds the delimiter and the header, and proposes a mapping. Empty rows and titles are dropped. */
export function readCsvTable(fileText: string): Result<CsvTable, CsvTableFailure> {
  if (fileText.includes('\0')) return fail({ code: 'csvNotText' });
  if (!/[^\s,;|"]/.test(fileText)) return fail({ code: 'csvEmpty' });
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, rowIndex } = DELIMITERS.map(candidate =>
    findHeader(text.slice(0, HEADER_SEARCH_LENGTH), candidate),
  ).reduce((best, candidate) => (candidate.score > best.score ? candidate : best));

  const { data, errors, meta } = parseRecords(text, delimiter, MAX_LINE_COUNT);
  const allRows = numberRows(data);
  // A stray quote merges the rows that follow it, so no later row can be trusted.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError)
    return fail({ code: 'csvMalformedQuotes', line: allRows[quoteError.row ?? 0]?.line ?? 1 });
  const header = allRows[rowIndex]?.cells;
  if (!header) return fail({ code: 'csvNoHeader' });
  const filledRows = allRows.slice(rowIndex + 1).filter(({ cells }) => cells.some(Boolean));
  if (meta.truncated || filledRows.length > MAX_CSV_ROW_COUNT)
    return fail({ code: 'csvTooManyRows' });
  if (filledRows.length === 0) return fail({ code: 'csvEmpty' });

  const rows = markDefects(header, filledRows, delimiter);
  const proposedMapping = proposeMapping(header, rows);
  const hasAmountColumns =
    proposedMapping.includes('quantity') || proposedMapping.includes('price');
  return !hasAmountColumns && isMultiRowLedger(header)
    ? fail({ code: 'csvMultiRowTrades' })
    : succeed({ header, rows, proposedMapping });
}
