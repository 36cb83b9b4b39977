/** Counts the writes of a fake device, to files and to the database, and makes chosen ones fail. */
export class FaultInjector {
  writeCount = 0;
  private firstFailingIndex = Infinity;
  private lastFailingIndex = Infinity;

  /** Lets `successCount` more writes succeed, then fails one. */
  failOneWrite(successCount = 0) {
    this.firstFailingIndex = this.writeCount + successCount;
    this.lastFailingIndex = this.firstFailingIndex;
  }

  /** Lets `successCount` more writes succeed, then fails all: a full disk, or a killed process. */
  failAllWrites(successCount = 0) {
    this.firstFailingIndex = this.writeCount + successCount;
    this.lastFailingIndex = Infinity;
  }

  restoreWrites() {
    this.firstFailingIndex = Infinity;
  }

  /** Counts a write, and returns true if it must fail. */
  registerWrite() {
    const index = this.writeCount++;
    return index >= this.firstFailingIndex && index <= this.lastFailingIndex;
  }
}
