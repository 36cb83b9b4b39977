/**
 * A cache that cannot be read or written, as on a full disk, must not hide what the server sent.
 * It holds nothing that the user made, and the next refresh writes it again.
 */
export function ignoreCacheError(): void {}
