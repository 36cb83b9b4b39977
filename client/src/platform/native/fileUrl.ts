const FILE_URL_PREFIX = 'file://';

export function encodeFileUrl(path: string): string {
  return FILE_URL_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

/** Returns the path in `url`. react-native-fs accepts file URLs, but does not decode them. */
export function decodeFileUrl(url: string | null | undefined): string {
  if (!url?.startsWith(FILE_URL_PREFIX)) {
    throw new Error(`url ${url} is not a file URL`);
  }
  return decodeURIComponent(url.slice(FILE_URL_PREFIX.length));
}
