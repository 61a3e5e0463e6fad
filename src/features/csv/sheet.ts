import { round } from 'es-toolkit';
import { unparse } from 'papaparse';

export type Cell = string | number | null;

/** Without it, Excel reads UTF-8 as the computer's own code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

const FORMULA = /^(\s*[=+\-@]|[\t\r])/;

/** Text that a spreadsheet would run gets an apostrophe. Numbers, negative or not, stay numbers. */
export const csvLines = (rows: Cell[][]) => `${unparse(rows, { escapeFormulae: FORMULA })}\r\n`;

/** `2027-01-08 15:00:00`, in the game's time, which spreadsheets take for a date in any locale. */
export const timeCell = (time: number) =>
  new Date(time).toISOString().slice(0, 19).replace('T', ' ');

/** To the hundredth, which also drops the noise of multiplying fractions. */
export const amountCell = (amount: number | null) => (amount === null ? null : round(amount, 2));
