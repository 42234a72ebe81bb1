const EMPTY_BUFFER = new Uint8Array(0);

/** A contiguous FIFO of bytes. Appending takes amortized constant time per byte. */
export class ByteQueue {
  private buffer = EMPTY_BUFFER;
  private readOffset = 0;
  private writeOffset = 0;

  get length(): number {
    return this.writeOffset - this.readOffset;
  }

  append(bytes: Uint8Array): void {
    if (this.writeOffset + bytes.length > this.buffer.length) {
      this.reallocate(Math.max(this.length + bytes.length, this.length * 2));
    }
    this.buffer.set(bytes, this.writeOffset);
    this.writeOffset += bytes.length;
  }

  /** Returns a view of all queued bytes. */
  peek(): Uint8Array {
    return this.buffer.subarray(this.readOffset, this.writeOffset);
  }

  /** Removes `byteCount` bytes, at most `length`. The returned view is never overwritten. */
  read(byteCount: number): Uint8Array {
    const bytes = this.buffer.subarray(this.readOffset, this.readOffset + byteCount);
    this.readOffset += byteCount;
    if (this.length === 0) {
      this.buffer = EMPTY_BUFFER;
      this.readOffset = 0;
      this.writeOffset = 0;
    }
    return bytes;
  }

  private reallocate(capacity: number): void {
    const queuedBytes = this.peek();
    this.buffer = new Uint8Array(capacity);
    this.buffer.set(queuedBytes);
    this.readOffset = 0;
    this.writeOffset = queuedBytes.length;
  }
}
