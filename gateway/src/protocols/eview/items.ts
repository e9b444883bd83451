export interface Item {
  key: number;
  value: Buffer;
}

export function createItem(key: number, ...parts: (Buffer | number[])[]): Item {
  return { key, value: Buffer.concat(parts.map((part) => Buffer.from(part))) };
}

/** Encodes each of `values` in 4 little-endian bytes, a negative one in two's complement. */
export function encodeInt32(...values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32LE(value >>> 0, 4 * index));
  return bytes;
}

export function encodeItems(items: Item[]): number[] {
  const bytes: number[] = [];
  for (const { key, value } of items) bytes.push(value.length + 1, key, ...value);
  return bytes;
}

/** An item whose length is 0, or exceeds `bytes`, extends to the end of `bytes`. */
export function decodeItems(bytes: Buffer): Item[] {
  const items: Item[] = [];
  for (let offset = 0; offset + 1 < bytes.length;) {
    const itemLength = bytes.readUInt8(offset);
    const endOffset = itemLength === 0 ? bytes.length : offset + 1 + itemLength;
    items.push({ key: bytes.readUInt8(offset + 1), value: bytes.subarray(offset + 2, endOffset) });
    offset = endOffset;
  }
  return items;
}

export function findValue(items: Item[], key: number): Buffer | undefined {
  return items.find((item) => item.key === key)?.value;
}

/** Returns the text of `value` up to its first NUL byte. */
export function decodeText(value?: Buffer): string {
  return value?.toString("latin1").split("\0", 1)[0] ?? "";
}
