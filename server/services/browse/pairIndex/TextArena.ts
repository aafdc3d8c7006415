const UNIT = 8;
const CHUNK = 2 ** 20;
const HEADER = 2;

const unitsFor = (bytes: number): number => Math.ceil((HEADER + bytes) / UNIT);

/** Short texts as UTF-8 outside the JavaScript heap, where the collector never walks them. A freed space is reused. */
export class TextArena {
  private readonly chunks: Buffer[] = [];
  private used = CHUNK;
  /** Handles, by the size of their space in units. */
  private readonly vacant: number[][] = [];

  /** Gives the handle to read `text` by. */
  store(text: string): number {
    const bytes = Buffer.byteLength(text);
    const handle = this.vacant[unitsFor(bytes)]?.pop() ?? this.claim(unitsFor(bytes) * UNIT);
    const chunk = this.chunkOf(handle);
    const start = startOf(handle);
    chunk.writeUInt16LE(bytes, start - HEADER);
    chunk.write(text, start);
    return handle;
  }

  read(handle: number): string {
    const chunk = this.chunkOf(handle);
    const start = startOf(handle);
    return chunk.toString('utf8', start, start + chunk.readUInt16LE(start - HEADER));
  }

  /** Compares the start of a stored text with `ascii`: negative if it sorts first, 0 if it begins with it. */
  compareStart(handle: number, ascii: string): number {
    const chunk = this.chunkOf(handle);
    const start = startOf(handle);
    for (let at = 0; at < ascii.length; at++) {
      const difference = chunk[start + at]! - ascii.charCodeAt(at);
      if (difference !== 0) return difference;
    }
    return 0;
  }

  free(handle: number): void {
    (this.vacant[unitsFor(this.chunkOf(handle).readUInt16LE(startOf(handle) - HEADER))] ??= []).push(handle);
  }

  private claim(bytes: number): number {
    if (this.used + bytes > CHUNK) {
      this.chunks.push(Buffer.allocUnsafeSlow(CHUNK));
      this.used = 0;
    }
    this.used += bytes;
    return ((this.chunks.length - 1) * CHUNK + this.used - bytes) / UNIT;
  }

  private chunkOf(handle: number): Buffer {
    return this.chunks[Math.floor(handle / (CHUNK / UNIT))]!;
  }
}

const startOf = (handle: number): number => (handle % (CHUNK / UNIT)) * UNIT + HEADER;
