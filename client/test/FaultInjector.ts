/** Counts the writes of a fake device, to files and to the database, and makes chosen ones fail. */
export class FaultInjector {
  writeCount = 0;
  isRemovalExempt = false;
  private firstFailingIndex = Infinity;
  private lastFailingIndex = Infinity;

  /** Lets `successCount` more writes succeed, then fails one. */
  failOneWrite(successCount = 0) {
    this.firstFailingIndex = this.writeCount + successCount;
    this.lastFailingIndex = this.firstFailingIndex;
  }

  /** Lets `successCount` more writes succeed, then fails all, as if the process were killed. */
  failAllWrites(successCount = 0) {
    this.firstFailingIndex = this.writeCount + successCount;
    this.lastFailingIndex = Infinity;
  }

  /** Lets `successCount` more writes succeed, then fails all except removals of files. */
  fillDisk(successCount = 0) {
    this.failAllWrites(successCount);
    this.isRemovalExempt = true;
  }

  restoreWrites() {
    this.isRemovalExempt = false;
    this.firstFailingIndex = Infinity;
  }

  /** Counts a write, and returns true if it must fail. */
  registerWrite() {
    const index = this.writeCount++;
    return index >= this.firstFailingIndex && index <= this.lastFailingIndex;
  }
}
