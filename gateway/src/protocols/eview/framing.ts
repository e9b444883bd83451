import crc16xmodem from "crc/calculators/crc16xmodem";
import { ProtocolError, type Framer } from "../protocol";
import { decodeItems, encodeItems, type Item } from "./items";

export interface EviewFrame {
  flags: number;
  sequenceId: number;
  command: number;
  items: Item[];
}

const MARKER = 0xab;
const OFFSET = { flags: 1, bodyLength: 2, crc: 4, sequenceId: 6, body: 8 };
const MAX_BODY_LENGTH = 32 * 1024;
const EMPTY_BUFFER = Buffer.alloc(0);

// Each false marker costs a CRC over up to MAX_BODY_LENGTH bytes. The budget keeps that work linear in the stream length.
const INITIAL_CRC_BUDGET_BYTES = 32 * MAX_BODY_LENGTH;
const CRC_BUDGET_PER_CONSUMED_BYTE = 4;

export function encodeEviewFrame({ flags, sequenceId, command, items }: EviewFrame): Buffer {
  const bytes = Buffer.from([MARKER, flags, 0, 0, 0, 0, 0, 0, command, ...encodeItems(items)]);
  const body = bytes.subarray(OFFSET.body);
  bytes.writeUInt16LE(body.length, OFFSET.bodyLength);
  bytes.writeUInt16LE(crc16xmodem(body), OFFSET.crc);
  bytes.writeUInt16LE(sequenceId, OFFSET.sequenceId);
  return bytes;
}

/** Finds frames by marker, length and CRC. After a mismatch, the scan resumes at the byte after the marker. */
export class EviewFramer implements Framer<EviewFrame> {
  private buffer: Buffer = EMPTY_BUFFER;
  private crcBudgetBytes = INITIAL_CRC_BUDGET_BYTES;

  get bufferedByteCount(): number {
    return this.buffer.length;
  }

  readFrames(chunk: Buffer): Iterable<EviewFrame> {
    this.buffer = this.buffer.length === 0 ? chunk : Buffer.concat([this.buffer, chunk]);
    return this.extractFrames(false);
  }

  flushFrames(): Iterable<EviewFrame> {
    return this.extractFrames(true);
  }

  /** If `isStalled`, the scan continues past an incomplete frame, which is discarded only if a valid one follows. */
  private *extractFrames(isStalled: boolean): Iterable<EviewFrame> {
    const bytes = this.buffer;
    let hasIncompleteFrame = false;
    let offset = 0;
    while ((offset = bytes.indexOf(MARKER, offset)) >= 0) {
      const candidate = bytes.subarray(offset);
      if (!hasIncompleteFrame) this.retainBytes(candidate);
      const body = this.readBody(candidate);
      if (body === "incomplete" && !isStalled) return;
      if (body === "incomplete" || body === "invalid") {
        hasIncompleteFrame ||= body === "incomplete";
        offset++;
        continue;
      }
      hasIncompleteFrame = false;
      offset += OFFSET.body + body.length;
      yield {
        flags: candidate.readUInt8(OFFSET.flags),
        sequenceId: candidate.readUInt16LE(OFFSET.sequenceId),
        command: body.readUInt8(0),
        items: decodeItems(body.subarray(1)),
      };
    }
    if (!hasIncompleteFrame) this.retainBytes(EMPTY_BUFFER);
  }

  private retainBytes(remainder: Buffer): void {
    this.crcBudgetBytes += CRC_BUDGET_PER_CONSUMED_BYTE * (this.buffer.length - remainder.length);
    this.buffer = remainder;
  }

  private readBody(candidate: Buffer): Buffer | "incomplete" | "invalid" {
    if (candidate.length < OFFSET.body) return "incomplete";
    const bodyLength = candidate.readUInt16LE(OFFSET.bodyLength);
    if (bodyLength === 0 || bodyLength > MAX_BODY_LENGTH) return "invalid";
    const body = candidate.subarray(OFFSET.body, OFFSET.body + bodyLength);
    if (body.length < bodyLength) return "incomplete";
    if (crc16xmodem(body) === candidate.readUInt16LE(OFFSET.crc)) return body;
    this.crcBudgetBytes -= bodyLength;
    if (this.crcBudgetBytes < 0) throw new ProtocolError("Unsupported format: too many Eview CRC mismatches");
    return "invalid";
  }
}
