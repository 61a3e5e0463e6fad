import { z } from 'zod';

const PYTHON_LITERAL = /^u(['"])(.*)\1$/;
const ESCAPE = /\\(x[\da-f]{2}|u[\da-f]{4}|U00(?:0[\da-f]|10)[\da-f]{4}|['"\\])/g;

const unescaped = (_: string, code: string) =>
  code.length === 1 ? code : String.fromCodePoint(parseInt(code.slice(1), 16));

/** A player's name for a ship. The game sends some as Python writes them: `u'\u30e0'`. */
export const givenName = z
  .string()
  .transform((name) => (PYTHON_LITERAL.exec(name)?.[2]?.replace(ESCAPE, unescaped) ?? name).trim());
