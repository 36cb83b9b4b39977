/** Caches keep a list but check its ETag on every request, so a publication shows at once. */
export const LIST_CACHE_CONTROL = 'public, no-cache';

/** Caches serve a package or cover for five minutes before they check its ETag. */
export const FILE_CACHE_CONTROL = 'public, max-age=300';
