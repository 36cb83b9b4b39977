/** Returns undefined if `url` cannot be parsed. */
export function getHostName(url: string): string | undefined {
  try {
    return new URL(url).hostname;
  } catch {
    return undefined;
  }
}
