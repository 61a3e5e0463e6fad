import type { ColumnType } from 'kysely';

/** SQLite has no booleans: write either form, read 0 or 1. */
export type Flag = ColumnType<0 | 1, boolean | 0 | 1, boolean | 0 | 1>;
