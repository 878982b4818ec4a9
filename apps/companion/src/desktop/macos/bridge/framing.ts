import { ProtocolError } from '@remote-mac/protocol';

// Big-endian: u32 header length | u32 payload length | header (JSON) | payload
const PREFIX_BYTES = 8;
const MAX_BODY_BYTES = 32 * 1024 * 1024;

export interface Packet {
  header: Buffer;
  payload: Buffer;
}

export function serializePacket(header: object, payload: Uint8Array = new Uint8Array()): Buffer {
  const headerBytes = Buffer.from(JSON.stringify(header));
  const prefix = Buffer.alloc(PREFIX_BYTES);
  prefix.writeUInt32BE(headerBytes.length, 0);
  prefix.writeUInt32BE(payload.length, 4);
  return Buffer.concat([prefix, headerBytes, payload]);
}

/** Reassembles packets from pipe reads, which split and merge them. */
export class PacketParser {
  private chunks: Uint8Array[] = [];
  private bufferedBytes = 0;
  /** Chunks are joined only once this many bytes are there, so a large frame is copied once. */
  private requiredBytes = PREFIX_BYTES;

  /** Throws `ProtocolError` for an oversized packet, after which the stream is unusable. */
  parseChunk(chunk: Uint8Array): Packet[] {
    this.chunks.push(chunk);
    this.bufferedBytes += chunk.length;
    if (this.bufferedBytes < this.requiredBytes) return [];

    const packets: Packet[] = [];
    let bytes = Buffer.concat(this.chunks);
    this.requiredBytes = getPacketBytes(bytes);
    while (bytes.length >= this.requiredBytes) {
      const headerEnd = PREFIX_BYTES + bytes.readUInt32BE(0);
      packets.push({
        header: bytes.subarray(PREFIX_BYTES, headerEnd),
        payload: bytes.subarray(headerEnd, this.requiredBytes),
      });
      bytes = bytes.subarray(this.requiredBytes);
      this.requiredBytes = getPacketBytes(bytes);
    }
    this.chunks = [bytes];
    this.bufferedBytes = bytes.length;
    return packets;
  }
}

/** The length of the packet that `bytes` starts with, or of its prefix while that is incomplete. */
function getPacketBytes(bytes: Buffer): number {
  if (bytes.length < PREFIX_BYTES) return PREFIX_BYTES;
  const bodyBytes = bytes.readUInt32BE(0) + bytes.readUInt32BE(4);
  if (bodyBytes > MAX_BODY_BYTES) {
    throw new ProtocolError(`Bridge packet of ${bodyBytes} bytes exceeds ${MAX_BODY_BYTES}`);
  }
  return PREFIX_BYTES + bodyBytes;
}
