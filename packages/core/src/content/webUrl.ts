/** Returns whether `url` is an absolute http or https URL, the only kind that the app opens. */
export function isWebUrl(url: unknown): url is string {
  return typeof url === 'string' && /^https?:\/\/[^\s/]\S*$/i.test(url);
}
