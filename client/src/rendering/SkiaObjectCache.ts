/**
 * Keeps Skia objects between frames, and disposes of them all when it is full. A paint or picture
 * holds its own reference to what it uses, so disposal never affects what was already drawn.
 */
export class SkiaObjectCache<Key, SkiaObject extends { dispose(): void }> {
  private readonly objects = new Map<Key, SkiaObject>();

  constructor(private readonly maxSize: number) {}

  get(key: Key): SkiaObject | undefined {
    return this.objects.get(key);
  }

  /** Takes ownership of `object`, and returns it. */
  add(key: Key, object: SkiaObject): SkiaObject {
    if (this.objects.size >= this.maxSize) this.clear();
    this.objects.set(key, object);
    return object;
  }

  removeMatching(isMatch: (object: SkiaObject) => boolean): void {
    this.objects.forEach((object, key) => {
      if (!isMatch(object)) return;
      object.dispose();
      this.objects.delete(key);
    });
  }

  clear(): void {
    this.objects.forEach((object) => object.dispose());
    this.objects.clear();
  }
}
