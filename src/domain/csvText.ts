import Papa from 'papaparse';

/** Spreadsheet programs read a file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Also matches a leading apostrophe, so that `unescapeCsvText` is an exact inverse. */
const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;

/** Prefixes user text that a spreadsheet would run as a formula with an apostrophe. */
export function escapeCsvText(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeCsvText(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}

/** Quotes every cell, so that a program that splits on semicolons cannot expose a formula. */
export function writeCsv(rows: readonly (readonly string[])[]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows as string[][], { quotes: true })}\r\n`;
}
