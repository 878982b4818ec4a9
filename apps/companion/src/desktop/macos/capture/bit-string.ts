// An SPS is a few dozen bytes and comes once per keyframe, so its bits are a string of 0 and 1.
import { ProtocolError } from '@remote-mac/protocol';

const EMULATION_PREVENTION_BYTE = 3;
const MAX_GOLOMB_ZERO_COUNT = 32;

/** Removes the emulation prevention bytes of a NAL unit (H.264 section 7.4.1). */
export function convertToBits(nalUnit: Uint8Array): string {
  let bits = '';
  let zeroCount = 0;
  for (const byte of nalUnit) {
    const isPreventionByte = zeroCount >= 2 && byte === EMULATION_PREVENTION_BYTE;
    if (!isPreventionByte) bits += byte.toString(2).padStart(8, '0');
    zeroCount = byte === 0 ? zeroCount + 1 : 0;
  }
  return bits;
}

/** Pads the last byte with zeros, and inserts emulation prevention bytes. */
export function convertToNalUnit(bits: string): Uint8Array {
  const bytes: number[] = [];
  for (let offset = 0; offset < bits.length; offset += 8) {
    const byte = Number.parseInt(bits.slice(offset, offset + 8).padEnd(8, '0'), 2);
    const followsTwoZeros = bytes.at(-1) === 0 && bytes.at(-2) === 0;
    if (followsTwoZeros && byte <= EMULATION_PREVENTION_BYTE) bytes.push(EMULATION_PREVENTION_BYTE);
    bytes.push(byte);
  }
  return Uint8Array.from(bytes);
}

/** `ue(v)` of section 9.1. */
export function encodeGolomb(value: number): string {
  const digits = (value + 1).toString(2);
  return '0'.repeat(digits.length - 1) + digits;
}

/** Throws `ProtocolError` when a read passes the end. */
export class BitReader {
  offset = 0;

  constructor(private readonly bits: string) {}

  readBits(bitCount: number): number {
    if (this.offset + bitCount > this.bits.length) {
      throw new ProtocolError(`NAL unit ends before bit ${this.offset + bitCount}`);
    }
    this.offset += bitCount;
    return Number.parseInt(this.bits.slice(this.offset - bitCount, this.offset), 2);
  }

  readFlag(): boolean {
    return this.readBits(1) === 1;
  }

  /** `ue(v)`. */
  readGolomb(): number {
    const zeroCount = this.bits.indexOf('1', this.offset) - this.offset;
    if (zeroCount < 0 || zeroCount > MAX_GOLOMB_ZERO_COUNT) {
      throw new ProtocolError(`NAL unit has an invalid Exp-Golomb code at bit ${this.offset}`);
    }
    return this.readBits(2 * zeroCount + 1) - 1;
  }

  /** `se(v)`. */
  readSignedGolomb(): number {
    const code = this.readGolomb();
    return code % 2 === 1 ? (code + 1) / 2 : -code / 2;
  }

  /** Signed and unsigned codes have the same length. */
  skipGolombs(codeCount: number): void {
    for (let index = 0; index < codeCount; index += 1) this.readGolomb();
  }
}
