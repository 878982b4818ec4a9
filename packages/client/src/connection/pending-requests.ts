import type { CancelTimer, Clock, HostMessage, PhoneMessage } from '@remote-mac/protocol';

import { RequestError } from './request-error';

/** Long enough for `MAX_CLIPBOARD_BYTES` beside video on a 1 Mbit/s link. */
const REQUEST_TIMEOUT_MS = 30_000;

const REPLY_TYPES = {
  list: 'windows',
  'image.get': 'image',
  'session.start': 'session.started',
  'session.resume': 'session.started',
  'menu.list': 'menu.items',
  'menu.run': 'ok',
  'clip.set': 'ok',
  'clip.get': 'clip.text',
  'device.revoke': 'ok',
} as const;

export type HostRequest = Extract<PhoneMessage, { t: keyof typeof REPLY_TYPES }>;
export type ReplyTo<Sent extends HostRequest> = Extract<
  HostMessage,
  { t: (typeof REPLY_TYPES)[Sent['t']] }
>;

interface PendingRequest {
  settle(outcome: HostMessage | RequestError): void;
  cancelTimer: CancelTimer;
}

/** Matches replies to requests by `requestId`. */
export class PendingRequests {
  private readonly requests = new Map<number, PendingRequest>();
  private lastRequestId = 0;

  constructor(
    private readonly clock: Clock,
    private readonly sendMessage: (message: PhoneMessage) => void,
  ) {}

  /** Rejects with `RequestError`. */
  async sendRequest<Sent extends HostRequest>(request: Sent): Promise<ReplyTo<Sent>> {
    this.lastRequestId += 1;
    const requestId = this.lastRequestId;
    const outcome = await new Promise<HostMessage | RequestError>((settle) => {
      const cancelTimer = this.clock.startTimer(REQUEST_TIMEOUT_MS, () =>
        this.settleRequest(requestId, new RequestError('TIMEOUT')),
      );
      this.requests.set(requestId, { settle, cancelTimer });
      this.sendMessage({ ...request, requestId });
    });
    if (outcome instanceof RequestError) throw outcome;
    if (outcome.t === 'error') throw new RequestError(outcome.code);
    if (isReplyTo(request, outcome)) return outcome;
    throw new RequestError('INTERNAL', `Request "${request.t}" got the reply "${outcome.t}"`);
  }

  handleMessage(message: HostMessage): void {
    if ('requestId' in message && message.requestId !== undefined) {
      this.settleRequest(message.requestId, message);
    }
  }

  rejectAll(): void {
    for (const requestId of this.requests.keys()) {
      this.settleRequest(requestId, new RequestError('DISCONNECTED'));
    }
  }

  private settleRequest(requestId: number, outcome: HostMessage | RequestError): void {
    const request = this.requests.get(requestId);
    this.requests.delete(requestId);
    request?.cancelTimer();
    request?.settle(outcome);
  }
}

function isReplyTo<Sent extends HostRequest>(
  request: Sent,
  message: HostMessage,
): message is ReplyTo<Sent> {
  return message.t === REPLY_TYPES[request.t];
}
