import { USD } from '../currencies';
import { unescapeCsvText } from '../csvText';
import type { FieldError } from '../fieldSchemas';
import { fail, succeed, type Result } from '../result';
import { parseHeader, type ParsedHeader } from './columnMapping';
import type { ColumnMapping, CsvChoices, CsvField, CsvQuestion, CsvRow } from './csvTypes';
import type { CsvTable, DateOrder, NumberStyle, SkipReason } from './csvTypes';
import { listPossibleDateOrders, parseDateText } from './dateText';
import { detectNumberStyle, isBlankNumber, parseNumberText } from './numberText';
import { listCurrenciesOfSign, readUnit, type Unit } from './units';

export type RowResult<Value> = Result<Value, SkipReason>;

/** An unsigned number, with the unit that its cell, its currency column or its header names. */
export type Amount = { value: string; isNegative: boolean; unitText: string; columnIndex: number };

const MAX_QUOTED_LENGTH = 60;
const NUMERIC_FIELDS: readonly (CsvField | null)[] = [
  'quantity',
  'price',
  'total',
  'subtotal',
  'fee',
  'usdRate',
  'sentAmount',
  'receivedAmount',
];

export function truncateCell(text: string): string {
  return text.slice(0, MAX_QUOTED_LENGTH);
}

export function rejectValue(field: CsvField, value: string, reason: FieldError): RowResult<never> {
  return fail({ code: 'invalidValue', field, value: truncateCell(value), reason });
}

/** Finds `Currency (Total)` or `Total currency` for `Total`, else an unnamed column to its right. */
function findUnitColumn(headers: readonly ParsedHeader[], columnIndex: number): number {
  const key = headers[columnIndex]?.key ?? '';
  const names = [`currency${key}`, `${key}currency`, `wahrung${key}`];
  const namedIndex = headers.findIndex(header => key !== '' && names.includes(header.key));
  return namedIndex < 0 && headers[columnIndex + 1]?.key === '' ? columnIndex + 1 : namedIndex;
}

/**
 * Reads the cells of one table by field. Where a cell is ambiguous and neither the file nor the
 * choices decide it, it records a question and returns a provisional value.
 */
export class CellReader {
  readonly questions = new Map<CsvQuestion['code'], CsvQuestion>();
  readonly headers: readonly ParsedHeader[];
  readonly feeColumns: readonly number[];
  defaultCurrency: string | null = null;
  private readonly columnIndexes: ReadonlyMap<CsvField | null, number>;
  private readonly unitColumns: readonly number[];
  private readonly cachedValues = new Map<unknown, Map<string, unknown>>();
  private detectedNumberStyle: NumberStyle | null | undefined;
  private possibleDateOrders: DateOrder[] | undefined;

  constructor(
    private readonly table: CsvTable,
    private readonly mapping: ColumnMapping,
    readonly choices: CsvChoices,
  ) {
    this.headers = table.header.map(parseHeader);
    this.columnIndexes = new Map(mapping.map((field, index) => [field, index]));
    this.feeColumns = mapping.flatMap((field, index) => (field === 'fee' ? [index] : []));
    this.unitColumns = mapping.map((_, index) => findUnitColumn(this.headers, index));
  }

  addQuestion(question: CsvQuestion): void {
    if (!this.questions.has(question.code)) this.questions.set(question.code, question);
  }

  hasField(field: CsvField): boolean {
    return this.columnIndexes.has(field);
  }

  getColumnIndex(field: CsvField): number {
    return this.columnIndexes.get(field) ?? -1;
  }

  getCell(row: CsvRow, field: CsvField): string {
    const index = this.columnIndexes.get(field);
    return index === undefined ? '' : (row.cells[index] ?? '');
  }

  getText(row: CsvRow, field: CsvField): string {
    return unescapeCsvText(this.getCell(row, field));
  }

  /** Returns `parseText(text)`, computed once per distinct text. */
  parseCached<Value>(parseText: (text: string) => Value, text: string): Value {
    let values = this.cachedValues.get(parseText);
    if (!values) this.cachedValues.set(parseText, (values = new Map<string, unknown>()));
    if (!values.has(text)) values.set(text, parseText(text));
    return values.get(text) as Value;
  }

  readDate(row: CsvRow): RowResult<string> {
    const text = this.getCell(row, 'date');
    const reading = this.parseCached(parseDateText, text);
    const date = typeof reading === 'object' ? this.chooseDate(row, reading) : reading;
    return date ? succeed(date) : rejectValue('date', text, text ? 'invalidDate' : 'required');
  }

  /** Returns null for an empty cell. `symbol` is removed first, since `1INCH` starts with a digit. */
  readAmount(
    row: CsvRow,
    field: CsvField,
    symbol = '',
    columnIndex = this.getColumnIndex(field),
  ): RowResult<Amount | null> {
    const text = columnIndex < 0 ? '' : (row.cells[columnIndex] ?? '');
    if (isBlankNumber(text)) return succeed(null);
    const endsWithSymbol = text.endsWith(symbol) && /^\d+[A-Z]/.test(symbol);
    const number = parseNumberText(endsWithSymbol ? text.slice(0, -symbol.length).trim() : text);
    if (!number) return rejectValue(field, text, 'notNumber');

    const { decimalPoint, decimalComma, isNegative } = number;
    const isAmbiguous = decimalPoint && decimalComma && decimalPoint !== decimalComma;
    const style = isAmbiguous ? this.chooseNumberStyle(row, text) : 'decimalPoint';
    const value = number[style] ?? decimalComma ?? '';
    const cellUnit = endsWithSymbol ? symbol : number.unitText;
    const columnUnit = this.getColumnUnit(row, columnIndex);
    const isSharedSign = columnUnit && listCurrenciesOfSign(cellUnit)?.includes(columnUnit);
    const unitText = isSharedSign ? columnUnit : cellUnit || columnUnit;
    return succeed({ value, isNegative, unitText, columnIndex });
  }

  /** Resolves the unit of `amount`. `rowUnit` applies if it names none, or only a shared sign. */
  resolveUnit(row: CsvRow, amount: Amount, rowUnit: Unit | null): Unit | null {
    const signCurrencies = listCurrenciesOfSign(amount.unitText);
    if (amount.unitText && !signCurrencies) return this.parseCached(readUnit, amount.unitText);
    const fitsSign = (code: string) => signCurrencies?.includes(code) ?? true;
    if (rowUnit && fitsSign(rowUnit.code)) return rowUnit;

    const { currency } = this.choices;
    const isDollarSign = amount.unitText === '$';
    if (!currency && !isDollarSign) {
      const value = truncateCell(row.cells[amount.columnIndex] ?? '');
      this.addQuestion({ code: 'currency', line: row.line, value });
    }
    this.defaultCurrency = currency && (!isDollarSign || fitsSign(currency)) ? currency : USD;
    return this.parseCached(readUnit, this.defaultCurrency);
  }

  private getColumnUnit(row: CsvRow, columnIndex: number): string {
    const unitIndex = this.unitColumns[columnIndex] ?? -1;
    const text = unitIndex < 0 ? '' : (row.cells[unitIndex] ?? '');
    const isUnnamed = this.headers[unitIndex]?.key === '';
    if (text && (!isUnnamed || this.parseCached(readUnit, text)?.isCurrency)) return text;
    const isFee = this.mapping[columnIndex] === 'fee';
    return (
      (isFee && this.getCell(row, 'feeCurrency')) || (this.headers[columnIndex]?.unitText ?? '')
    );
  }

  private listCells(isIncluded: (field: CsvField | null) => boolean): string[] {
    const indexes = this.mapping.flatMap((field, index) => (isIncluded(field) ? [index] : []));
    return this.table.rows.flatMap(row =>
      row.defect ? [] : indexes.map(index => row.cells[index] ?? ''),
    );
  }

  private chooseNumberStyle(row: CsvRow, text: string): NumberStyle {
    if (this.choices.numberStyle) return this.choices.numberStyle;
    if (this.detectedNumberStyle === undefined) {
      const cells = this.listCells(field => NUMERIC_FIELDS.includes(field));
      this.detectedNumberStyle = detectNumberStyle(cells);
    }
    if (!this.detectedNumberStyle)
      this.addQuestion({ code: 'numberStyle', line: row.line, value: truncateCell(text) });
    return this.detectedNumberStyle ?? 'decimalPoint';
  }

  private chooseDate(row: CsvRow, dates: Partial<Record<DateOrder, string>>): string | undefined {
    if (this.choices.dateOrder) return dates[this.choices.dateOrder];
    this.possibleDateOrders ??= listPossibleDateOrders(
      this.listCells(field => field === 'date'),
      this.table.header[this.getColumnIndex('date')] ?? '',
    );
    // No order is possible in a file that mixes them.
    const orders: DateOrder[] =
      this.possibleDateOrders.length > 0 ? this.possibleDateOrders : ['dayFirst', 'monthFirst'];
    const options = orders.flatMap(order => (dates[order] ? [{ order, date: dates[order] }] : []));
    const firstDate = options[0]?.date;
    if (options.some(({ date }) => date !== firstDate)) {
      const value = truncateCell(this.getCell(row, 'date'));
      this.addQuestion({ code: 'dateOrder', line: row.line, value, options });
    }
    return firstDate;
  }
}
