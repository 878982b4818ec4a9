import { MAX_FRAGMENT_PAYLOAD_BYTES } from '../limits';
import { ProtocolError } from '../protocol-error';

// The plaintext of one Noise transport message: a header byte, then the payload.
// Header bit 7 marks a message's final fragment, and bits 0 to 6 index FRAGMENT_TYPES.
const FRAGMENT_TYPES = ['control', 'video', 'bulk', 'acknowledgement', 'ping', 'pong'] as const;
const FINAL_FLAG = 0x80;
const COUNTER_BYTES = 4;
/** Bounds the number of fragments in a message. */
const MIN_NON_FINAL_PAYLOAD_BYTES = 512;

type FragmentType = (typeof FRAGMENT_TYPES)[number];
export type Channel = 'control' | 'video' | 'bulk';

export interface Fragment {
  type: FragmentType;
  isFinal: boolean;
  payload: Uint8Array;
}

export function encodeFragment({ type, isFinal, payload }: Fragment): Uint8Array {
  const bytes = new Uint8Array(1 + payload.length);
  bytes[0] = FRAGMENT_TYPES.indexOf(type) | (isFinal ? FINAL_FLAG : 0);
  bytes.set(payload, 1);
  return bytes;
}

export function decodeFragment(bytes: Uint8Array): Fragment {
  const header = bytes[0];
  if (header === undefined) throw new ProtocolError('Fragment has no header');
  const type = FRAGMENT_TYPES[header & ~FINAL_FLAG];
  if (type === undefined) throw new ProtocolError(`Fragment has unknown header ${header}`);

  const isFinal = (header & FINAL_FLAG) !== 0;
  const payload = bytes.subarray(1);
  const minPayloadBytes = isFinal ? 0 : MIN_NON_FINAL_PAYLOAD_BYTES;
  if (payload.length < minPayloadBytes || payload.length > MAX_FRAGMENT_PAYLOAD_BYTES) {
    throw new ProtocolError(`Fragment payload of ${payload.length} bytes is out of range`);
  }
  return { type, isFinal, payload };
}

/** The payload of an acknowledgement, ping or pong: one big-endian u32. */
export function encodeCounter(value: number): Uint8Array {
  const bytes = new Uint8Array(COUNTER_BYTES);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}

export function decodeCounter(payload: Uint8Array): number {
  if (payload.length !== COUNTER_BYTES) {
    throw new ProtocolError(`Counter has ${payload.length} bytes, expected ${COUNTER_BYTES}`);
  }
  return new DataView(payload.buffer, payload.byteOffset).getUint32(0);
}
