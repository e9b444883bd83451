import Denque from "denque";

const BYTES_PER_ITERATION = 32 * 1024;

interface Reader {
  /** Returns the number of bytes read. */
  readChunk(): number;
}

/**
 * Limits the tracker bytes that one event loop iteration processes, and defers the rest in arrival order.
 * An upload takes several iterations, so without this limit an overloaded gateway would only read and never upload.
 */
export class ReadScheduler {
  private readonly readers = new Denque<Reader>();

  scheduleRead(reader: Reader): void {
    if (this.readers.push(reader) === 1) setImmediate(() => this.processReads());
  }

  private processReads(): void {
    for (let byteCount = 0; byteCount < BYTES_PER_ITERATION;) {
      const reader = this.readers.shift();
      if (!reader) break;
      byteCount += reader.readChunk();
    }
    if (this.readers.length > 0) setImmediate(() => this.processReads());
  }
}
