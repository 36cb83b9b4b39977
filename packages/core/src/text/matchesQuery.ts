/** Returns whether `text` contains every word of `query`, ignoring case. */
export function matchesQuery(text: string, query: string): boolean {
  const lowerCaseText = text.toLowerCase();
  const words = query.toLowerCase().split(/\s+/);
  return words.every((word) => lowerCaseText.includes(word));
}
