export type SqlValue = string | number | boolean | null;

/** All that Muster asks of a SQLite binding. Only reads are given several at a time. */
export interface SqlConnection {
  execute(sql: string, values: SqlValue[]): Promise<{ rows: unknown[]; changes: number }>;
  close(): Promise<void>;
}
