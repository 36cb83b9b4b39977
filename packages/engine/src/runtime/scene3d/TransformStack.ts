import { mat4, type ReadonlyMat4 } from 'gl-matrix';

const MAX_STACK_DEPTH = 1000;

/** The transform of the primitives that are added next, and a stack of saved transforms. */
export class TransformStack {
  /** Undefined for the identity. It is replaced and never modified, so primitives can keep it. */
  current: ReadonlyMat4 | undefined = undefined;
  private saved: (ReadonlyMat4 | undefined)[] = [];

  /** Applies `matrix` after the current transform. */
  appendTransform(matrix: ReadonlyMat4): void {
    this.current = this.current ? mat4.multiply([], matrix, this.current) : matrix;
  }

  isEmpty(): boolean {
    return this.saved.length === 0;
  }

  clear(): void {
    this.saved = [];
  }

  /** Saves the current transform. Returns false if the stack is full. */
  push(): boolean {
    if (this.saved.length >= MAX_STACK_DEPTH) return false;
    this.saved.push(this.current);
    return true;
  }

  /** Makes the last saved transform the current one. Returns false if the stack is empty. */
  restoreTop(): boolean {
    if (this.isEmpty()) return false;
    this.current = this.saved[this.saved.length - 1];
    return true;
  }

  /** Removes the last saved transform. Returns false if the stack is empty. */
  discardTop(): boolean {
    if (this.isEmpty()) return false;
    this.saved.pop();
    return true;
  }
}
