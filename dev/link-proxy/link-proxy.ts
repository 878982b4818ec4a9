import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { systemClock, type Clock } from '@remote-mac/protocol';

import { getBoundPort } from '../../apps/companion/src/network/get-bound-port';
import { DelayLine, getBytesPerMs, UNLIMITED_LINK, type LinkConditions } from './delay-line';

const LOOPBACK_ADDRESS = '127.0.0.1';
const MIN_PACKET_BYTES = 1460;
/** Past this, the proxy stops reading, and the sender's socket buffer fills as on a real link. */
const MAX_QUEUED_BYTES = 256 * 1024;

interface LinkProxyOptions {
  targetPort: number;
  conditions?: LinkConditions;
  clock?: Clock;
  /** Called as bytes from the target reach a client. */
  onDownstreamBytes?: (byteCount: number) => void;
}

export interface LinkProxy {
  port: number;
  setConditions(conditions: LinkConditions): void;
  /** While true, connections stay open and nothing is read from them, as when Wi-Fi goes away. */
  setStalled(isStalled: boolean): void;
  /** Resets every connection. New ones are accepted. */
  dropConnections(): void;
  close(): Promise<void>;
}

/** A TCP proxy between two loopback ports that delays, limits and breaks connections. */
export async function startLinkProxy(options: LinkProxyOptions): Promise<LinkProxy> {
  const { targetPort, clock = systemClock } = options;
  let conditions = options.conditions ?? UNLIMITED_LINK;
  let isStalled = false;
  const lineBySource = new Map<Socket, DelayLine>();

  function updateFlowControl(): void {
    for (const [source, line] of lineBySource) {
      if (isStalled || line.queuedBytes > MAX_QUEUED_BYTES) source.pause();
      else source.resume();
    }
  }

  function forwardSocket(
    source: Socket,
    destination: Socket,
    onBytes?: (byteCount: number) => void,
  ): void {
    const line = new DelayLine({ clock, getConditions: () => conditions, getRandom: Math.random });
    lineBySource.set(source, line);
    source.on('data', (chunk) => {
      // About one packet per millisecond, which is all that timers resolve.
      const packetBytes = Math.max(MIN_PACKET_BYTES, getBytesPerMs(conditions));
      for (let offset = 0; offset < chunk.length; offset += packetBytes) {
        const packet = chunk.subarray(offset, offset + packetBytes);
        line.sendPacket(packet.length, () => {
          destination.write(packet);
          onBytes?.(packet.length);
          updateFlowControl();
        });
      }
      updateFlowControl();
    });
    source.on('error', () => source.destroy());
    source.on('close', () =>
      line.sendPacket(0, () => {
        lineBySource.delete(source);
        destination.destroySoon();
      }),
    );
  }

  function dropConnections(): void {
    for (const [source, line] of lineBySource) {
      line.close();
      source.destroy();
    }
    lineBySource.clear();
  }

  const server = createServer({ noDelay: true }, (client) => {
    const target = connect({ host: LOOPBACK_ADDRESS, port: targetPort, noDelay: true });
    forwardSocket(client, target);
    forwardSocket(target, client, options.onDownstreamBytes);
    updateFlowControl();
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    port: getBoundPort(server),
    setConditions(nextConditions) {
      conditions = nextConditions;
    },
    setStalled(nextIsStalled) {
      isStalled = nextIsStalled;
      updateFlowControl();
    },
    dropConnections,
    async close() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
