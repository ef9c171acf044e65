/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A spreadsheet evaluates a cell that starts with one of these, even when it is quoted. */
const FORMULA_PREFIX = /^\s*[=+\-@]/;

/** Semicolons and tabs separate fields in some locales and import dialogs. */
const CHARACTERS_TO_QUOTE = /[",;\t\r\n]/;

function writeField(text: string): string {
  const value = FORMULA_PREFIX.test(text) ? `'${text}` : text;
  return CHARACTERS_TO_QUOTE.test(value) ? `"${value.replace(/"/g, '""')}"` : value;
}

/** Returns RFC 4180 text, to be encoded as UTF-8. A formula-like field gets an apostrophe prefix. */
export function writeCsv(rows: readonly (readonly string[])[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(writeField).join(',')}\r\n`).join('');
}
