const WRITE = /\b(?:insert(?: or \w+)? into|update(?! set\b)(?: or \w+)?|delete from)\s+"?(\w+)/i;
const READ = /\b(?:from|join)\s+"?(\w+)/gi;

export function tableWrittenBy(sql: string): string | undefined {
  return WRITE.exec(sql)?.[1];
}

export function tablesReadBy(sql: string): string[] {
  return Array.from(sql.matchAll(READ), ([, table = '']) => table);
}
