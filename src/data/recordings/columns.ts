/** A 32-bit varint of five bytes and a presence flag. */
export const MAX_BYTES_PER_VALUE = 6;

/** Scaled values must fit 32 bits. Differences wrap around at 32 bits, and the reader's sums too. */
export class ColumnWriter {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(capacity: number) {
    this.bytes = new Uint8Array(capacity);
  }

  getBytes(): Uint8Array {
    return this.bytes.subarray(0, this.offset);
  }

  /** Writes the length, then `bytes`. */
  writeBytes(bytes: Uint8Array): void {
    this.writeVarint(bytes.length);
    this.bytes.set(bytes, this.offset);
    this.offset += bytes.length;
  }

  /** Null values are skipped. */
  writeColumn<Key extends string>(
    rows: readonly Record<Key, number | null>[],
    key: Key,
    scale: number,
  ): void {
    let previous = 0;
    for (let index = 0; index < rows.length; index++) {
      const value = rows[index][key];
      if (value === null) continue;
      const scaled = Math.round(value * scale);
      const difference = (scaled - previous) | 0;
      this.writeVarint((difference << 1) ^ (difference >> 31));
      previous = scaled;
    }
  }

  writeNullableColumn<Key extends string>(
    rows: readonly Record<Key, number | null>[],
    key: Key,
    scale: number,
  ): void {
    for (let index = 0; index < rows.length; index++) {
      this.bytes[this.offset++] = rows[index][key] === null ? 0 : 1;
    }
    this.writeColumn(rows, key, scale);
  }

  private writeVarint(value: number): void {
    let remainder = value >>> 0;
    while (remainder > 0x7f) {
      this.bytes[this.offset++] = (remainder & 0x7f) | 0x80;
      remainder >>>= 7;
    }
    this.bytes[this.offset++] = remainder;
  }
}

/** Reading past the end yields zeros. `assertEnd` detects it once, outside the inner loops. */
export class ColumnReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readBytes(): Uint8Array {
    return this.readSlice(this.readVarint());
  }

  readColumn(rowCount: number, scale: number): number[] {
    const values: number[] = [];
    let scaled = 0;
    for (let index = 0; index < rowCount; index++) {
      const zigzag = this.readVarint();
      scaled = (scaled + ((zigzag >>> 1) ^ -(zigzag & 1))) | 0;
      values.push(scaled / scale);
    }
    return values;
  }

  readNullableColumn(rowCount: number, scale: number): (number | null)[] {
    const presenceFlags = this.readSlice(rowCount);
    let presentCount = 0;
    for (let index = 0; index < rowCount; index++) {
      if (presenceFlags[index]) presentCount++;
    }
    const presentValues = this.readColumn(presentCount, scale);
    if (presentCount === rowCount) return presentValues;
    let nextIndex = 0;
    return Array.from(presenceFlags, flag => (flag ? presentValues[nextIndex++] : null));
  }

  assertEnd(): void {
    if (this.offset !== this.bytes.length) {
      throw new RangeError(`The columns end at offset ${this.offset} of ${this.bytes.length}`);
    }
  }

  private readSlice(length: number): Uint8Array {
    this.offset += length;
    return this.bytes.subarray(this.offset - length, this.offset);
  }

  private readVarint(): number {
    let value = 0;
    let shift = 0;
    let byte;
    do {
      byte = this.bytes[this.offset++];
      value |= (byte & 0x7f) << shift;
      shift += 7;
    } while (byte > 0x7f);
    return value >>> 0;
  }
}
