import { expect, it } from 'vitest';

import fixtures from '../../../../macos/bridge-fixtures.json';
import { PacketParser, serializePacket } from './framing';

const stream = Buffer.from(fixtures.packets.map(({ packetHex }) => packetHex).join(''), 'hex');

it.each(fixtures.packets)('serializes $header', ({ header, payloadHex, packetHex }) => {
  const packet = serializePacket(JSON.parse(header), Buffer.from(payloadHex, 'hex'));
  expect(packet.toString('hex')).toBe(packetHex);
});

it('parses the same packets however reads split and merge them', () => {
  for (let chunkBytes = 1; chunkBytes <= stream.length; chunkBytes += 1) {
    const parser = new PacketParser();
    const packets = [];
    for (let offset = 0; offset < stream.length; offset += chunkBytes) {
      packets.push(...parser.parseChunk(stream.subarray(offset, offset + chunkBytes)));
    }
    expect(
      packets.map(({ header, payload }) => [header.toString(), payload.toString('hex')]),
    ).toEqual(fixtures.packets.map(({ header, payloadHex }) => [header, payloadHex]));
  }
});

it.each(fixtures.oversizedPacketHex)('refuses the oversized packet %s from its prefix', (hex) => {
  expect(() => new PacketParser().parseChunk(Buffer.from(hex, 'hex'))).toThrow(/exceeds/);
});
