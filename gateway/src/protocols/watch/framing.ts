import { ProtocolError, type Framer } from "../protocol";

export interface WatchAddress {
  prefix: string;
  deviceId: string;
  index?: string;
}

export interface WatchFrame extends WatchAddress {
  /** Latin-1 text, one character per byte. */
  content: string;
}

/** A frame whose end is not yet known. Offsets are relative to its content; -1 means not found. */
interface OpenFrame {
  address: WatchAddress;
  declaredLength: number;
  scannedLength: number;
  bracketDepth: number;
  balancedBracketOffset: number;
  lastBracketOffset: number;
}

const HEADER_PATTERN = /\[([A-Za-z0-9]{2})\*(\d{1,20})\*(?:([0-9A-Fa-f]{4})\*)?([0-9A-Fa-f]{4})\*/g;
const INCOMPLETE_LENGTH_PATTERN = /^[0-9A-Fa-f]{0,4}$/;
const ENCRYPTED_FORMAT_MARKER = "\xffAQSH";
const MAX_HEADER_LENGTH = 35;
const MAX_CONTENT_LENGTH = 64 * 1024;

export function encodeWatchFrame({ prefix, deviceId, index }: WatchAddress, content: string): Buffer {
  const length = content.length.toString(16).toUpperCase().padStart(4, "0");
  return Buffer.from(`[${prefix}*${deviceId}*${index ? `${index}*` : ""}${length}*${content}]`, "latin1");
}

function findHeader(text: string, startOffset: number): RegExpExecArray | null {
  HEADER_PATTERN.lastIndex = Math.max(0, startOffset);
  return HEADER_PATTERN.exec(text);
}

/** Continues the bracket scan of `frame` up to `endOffset`, so that each byte is visited once. */
function scanBrackets(frame: OpenFrame, text: string, endOffset: number): void {
  for (let offset = frame.scannedLength; offset < endOffset; offset++) {
    const character = text[offset];
    if (character === "[") frame.bracketDepth++;
    if (character !== "]") continue;
    frame.lastBracketOffset = offset;
    if (--frame.bracketDepth === 0 && frame.balancedBracketOffset < 0) frame.balancedBracketOffset = offset;
  }
  frame.scannedLength = endOffset;
}

/**
 * Watches declare wrong lengths, and Wi-Fi names contain brackets. A frame therefore ends at the first of these that
 * lies before the next header: a `]` at the declared length, the `]` that balances the header's `[`, the last `]`.
 */
export class WatchFramer implements Framer<WatchFrame> {
  private text = "";
  private openFrame?: OpenFrame;
  private hasReadHeader = false;

  get bufferedByteCount(): number {
    return this.text.length;
  }

  readFrames(chunk: Buffer): Iterable<WatchFrame> {
    this.text += chunk.toString("latin1");
    return this.extractFrames(false);
  }

  flushFrames(): Iterable<WatchFrame> {
    return this.extractFrames(true);
  }

  private *extractFrames(isStalled: boolean): Iterable<WatchFrame> {
    while ((this.openFrame ??= this.readHeader())) {
      const endOffset = this.findFrameEnd(this.openFrame, isStalled);
      if (endOffset === undefined) return;
      const { prefix, deviceId, index } = this.openFrame.address;
      const content = this.text.slice(0, endOffset);
      this.text = this.text.slice(endOffset + 1);
      this.openFrame = undefined;
      if (endOffset >= 0) yield { prefix, deviceId, index, content };
    }
  }

  /** Consumes the next header and the bytes before it. */
  private readHeader(): OpenFrame | undefined {
    const match = findHeader(this.text, 0);
    if (!this.hasReadHeader && this.text.slice(0, match?.index).includes(ENCRYPTED_FORMAT_MARKER))
      throw new ProtocolError("Unsupported format: encrypted watch protocol (AQSH)");
    const remainder = match ? this.text.slice(match.index + match[0].length) : "";
    // Until the next bytes arrive, the matched length can still turn out to be an index.
    if (!match || (!match[3] && INCOMPLETE_LENGTH_PATTERN.test(remainder))) {
      this.text = this.text.slice(-MAX_HEADER_LENGTH);
      return undefined;
    }
    const [, prefix = "", deviceId = "", index, length = ""] = match;
    this.text = remainder;
    this.hasReadHeader = true;
    return {
      address: { prefix, deviceId, index },
      declaredLength: parseInt(length, 16),
      scannedLength: 0,
      bracketDepth: 1,
      balancedBracketOffset: -1,
      lastBracketOffset: -1,
    };
  }

  /** Returns the offset of the closing bracket, -1 for a fragment without one, or undefined if more bytes are needed. */
  private findFrameEnd(frame: OpenFrame, isStalled: boolean): number | undefined {
    const nextHeader = findHeader(this.text, frame.scannedLength - MAX_HEADER_LENGTH);
    const searchLength = Math.min(nextHeader?.index ?? this.text.length, MAX_CONTENT_LENGTH);
    const hasDeclaredLength = frame.declaredLength < searchLength;
    if (hasDeclaredLength && this.text[frame.declaredLength] === "]") return frame.declaredLength;

    scanBrackets(frame, this.text, searchLength);
    const isComplete = nextHeader !== null || searchLength === MAX_CONTENT_LENGTH;
    if (frame.balancedBracketOffset >= 0 && (hasDeclaredLength || isComplete || isStalled))
      return frame.balancedBracketOffset;
    return isComplete || (isStalled && frame.lastBracketOffset >= 0) ? frame.lastBracketOffset : undefined;
  }
}
