import { isDeepStrictEqual } from 'node:util';

import type { CancelTimer } from '@remote-mac/protocol';

import { coalesceCalls } from '../coalesce-calls';
import { sendErrorReply, type PhoneRequest } from '../connections/answer-request';
import type { PhoneConnection } from '../connections/phone-connection';
import type { Context } from '../context';
import { runInBackground } from '../errors';
import type { HostStatus } from '../host-status';
import { describeWindows, getNextBadgeExpiryMs, type WindowList } from './describe-windows';

interface Subscription {
  sentList: WindowList | null;
  /** Updates wait for these, so a slow or paused phone gets the latest list and no backlog. */
  unacknowledgedCount: number;
}

/** Answers `list`, and from then on sends that connection the list whenever it changes. */
export class WindowListPublisher {
  private readonly subscriptions = new Map<PhoneConnection, Subscription>();
  private latestList: WindowList = { items: [], isTruncated: false };
  private cancelBadgeExpiry: CancelTimer | null = null;

  constructor(
    private readonly context: Context,
    private readonly hostStatus: HostStatus,
  ) {}

  answerList(connection: PhoneConnection, request: PhoneRequest): void {
    const subscription = this.subscriptions.get(connection) ?? {
      sentList: null,
      unacknowledgedCount: 0,
    };
    this.subscriptions.set(connection, subscription);
    this.refreshList()
      .then(() => this.sendList(connection, subscription, request.requestId))
      .catch((error: unknown) => {
        subscription.sentList = null;
        sendErrorReply(this.context.logger, connection, request, error);
      });
  }

  publishChanges(): void {
    if (this.subscriptions.size === 0) return;
    const publishing = this.refreshList().then(() => {
      for (const [connection, subscription] of this.subscriptions) {
        this.sendUpdate(connection, subscription);
      }
    });
    runInBackground(this.context.logger, 'Publishing the window list', publishing);
  }

  removeSubscriber(connection: PhoneConnection): void {
    this.subscriptions.delete(connection);
    if (this.subscriptions.size === 0) this.cancelBadgeExpiry?.();
  }

  private readonly refreshList = coalesceCalls(async () => {
    const { desktop, clock } = this.context;
    this.hostStatus.assertNotBlocked();
    const windows = await desktop.listWindows();
    this.hostStatus.assertNotBlocked();
    this.latestList = describeWindows(windows, clock.getEpochMs());

    this.cancelBadgeExpiry?.();
    const expiryMs = getNextBadgeExpiryMs(windows, clock.getEpochMs());
    if (expiryMs === null || this.subscriptions.size === 0) return;
    this.cancelBadgeExpiry = clock.startTimer(expiryMs, () => this.publishChanges());
  });

  private sendUpdate(connection: PhoneConnection, subscription: Subscription): void {
    if (subscription.unacknowledgedCount > 0 || this.hostStatus.blocker) return;
    if (isDeepStrictEqual(subscription.sentList, this.latestList)) return;
    this.sendList(connection, subscription);
  }

  private sendList(
    connection: PhoneConnection,
    subscription: Subscription,
    requestId?: number,
  ): void {
    connection.sendMessage({ t: 'windows', requestId, ...this.latestList }, () => {
      subscription.unacknowledgedCount -= 1;
      this.sendUpdate(connection, subscription);
    });
    subscription.sentList = this.latestList;
    subscription.unacknowledgedCount += 1;
  }
}
