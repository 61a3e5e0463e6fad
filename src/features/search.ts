/** Lower case, with the curly quotes that phone keyboards type made straight. */
export function searchable(text: string): string {
  return text.toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

export function searchWords(search: string): string[] {
  return searchable(search).split(/\s+/).filter(Boolean);
}

/** Whether the text holds every word typed, in any order or letter case. */
export function matchesSearch(text: string, search: string): boolean {
  const lowered = searchable(text);
  return searchWords(search).every((word) => lowered.includes(word));
}
