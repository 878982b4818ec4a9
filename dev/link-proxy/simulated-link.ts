import { SecureLink, type Channel, type Clock, type LinkFailure } from '@remote-mac/protocol';

import { createLinkCiphers } from '../fakes/link-ciphers';
import { createRandom } from '../fakes/seeded-random';
import { DelayLine, type LinkConditions } from './delay-line';

type End = 'host' | 'phone';
type MessageHandler = (channel: Channel, payload: Uint8Array) => void;

/** Two `SecureLink`s joined in memory. With a fake clock, every run is the same. */
export class SimulatedLink {
  readonly host: SecureLink;
  readonly phone: SecureLink;
  readonly failures: LinkFailure[] = [];
  /** From the host to the phone. */
  readonly downstream: DelayLine;
  onHostMessage: MessageHandler | null = null;
  onPhoneMessage: MessageHandler | null = null;
  private readonly getRandom = createRandom();

  constructor(
    private readonly clock: Clock,
    public conditions: LinkConditions,
  ) {
    this.downstream = this.createDelayLine();
    this.host = this.createEnd('host', this.downstream);
    this.phone = this.createEnd('phone', this.createDelayLine());
  }

  private createDelayLine(): DelayLine {
    return new DelayLine({
      clock: this.clock,
      getConditions: () => this.conditions,
      getRandom: this.getRandom,
    });
  }

  private createEnd(end: End, line: DelayLine): SecureLink {
    const getPeer = () => (end === 'host' ? this.phone : this.host);
    const getHandler = () => (end === 'host' ? this.onHostMessage : this.onPhoneMessage);
    return new SecureLink({
      clock: this.clock,
      ciphers: createLinkCiphers(end),
      socket: {
        send: (bytes) => line.sendPacket(bytes.length, () => getPeer().receiveBytes(bytes)),
        close: () => line.close(),
      },
      listener: {
        onMessage: (channel, payload) => getHandler()?.(channel, payload),
        onFailure: (failure) => this.failures.push(failure),
      },
    });
  }
}
