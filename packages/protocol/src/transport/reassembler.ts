import { concatBytes } from '../bytes';
import { MAX_MESSAGE_BYTES } from '../limits';
import { ProtocolError } from '../protocol-error';
import type { Fragment } from './fragment';

/** Joins the fragments of one channel. */
export class Reassembler {
  private chunks: Uint8Array[] = [];
  private byteCount = 0;

  /** Returns the message when `fragment` completes it. */
  appendFragment({ isFinal, payload }: Fragment): Uint8Array | null {
    if (isFinal && this.chunks.length === 0) return payload;

    this.byteCount += payload.length;
    if (this.byteCount > MAX_MESSAGE_BYTES) {
      throw new ProtocolError(`Message exceeds MAX_MESSAGE_BYTES (${MAX_MESSAGE_BYTES})`);
    }
    this.chunks.push(payload);
    if (!isFinal) return null;

    const message = concatBytes(this.chunks);
    this.chunks = [];
    this.byteCount = 0;
    return message;
  }
}
