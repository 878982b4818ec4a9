import type { SelectionRequestEvent } from 'x11';

import { DesktopError } from '../../desktop-error';
import { PROPERTY_MODE } from '../connection/properties';
import { NONE, type XConnection } from '../connection/x-connection';

/** A request without the BIG-REQUESTS encoding holds less than 256 KiB. */
const MAX_CHUNK_BYTES = 128 * 1024;
const TIMESTAMP_TIMEOUT_MS = 5_000;

/** X has no clipboard storage: the owner of the selection sends the text to each app that pastes. */
export class ClipboardOwner {
  private readonly windowId: number;
  private content: { text: string; ownedAt: number } | null = null;

  constructor(private readonly connection: XConnection) {
    this.windowId = connection.createHiddenWindow();
    connection.on('event', (event) => {
      if (event.name === 'SelectionRequest') this.answerRequest(event);
    });
  }

  async writeText(text: string): Promise<void> {
    const { client, getAtom } = this.connection;
    const ownedAt = await this.readServerTime();
    this.content = { text, ownedAt };
    client.SetSelectionOwner(this.windowId, getAtom('CLIPBOARD'), ownedAt);
    if ((await readClipboardOwner(this.connection)) !== this.windowId) {
      throw new DesktopError('INTERNAL', 'Another client kept the CLIPBOARD selection');
    }
  }

  /** ICCCM requires a real timestamp for ownership, and only an event carries one. */
  private readServerTime(): Promise<number> {
    const { client, getAtom } = this.connection;
    const time = this.connection.waitForEvent('timestamp', TIMESTAMP_TIMEOUT_MS, (event) =>
      event.name === 'PropertyNotify' && event.wid === this.windowId ? event.time : null,
    );
    const name = getAtom('TIMESTAMP');
    client.ChangeProperty(PROPERTY_MODE.replace, this.windowId, name, getAtom('INTEGER'), 32, []);
    return time;
  }

  private answerRequest(request: SelectionRequestEvent): void {
    const { time, requestor, selection, target } = request;
    // ICCCM: an obsolete client names no property, and expects the target's name.
    const property = request.property === NONE ? target : request.property;
    const isConverted = this.storeTarget(requestor, property, target);
    this.connection.client.SendEvent(requestor, 0, 0, {
      name: 'SelectionNotify',
      time,
      requestor,
      selection,
      target,
      property: isConverted ? property : NONE,
    });
  }

  private storeTarget(requestor: number, property: number, target: number): boolean {
    if (!this.content) return false;
    const { client, getAtom } = this.connection;
    const { text, ownedAt } = this.content;
    const utf8Targets = [getAtom('UTF8_STRING'), getAtom('text/plain;charset=utf-8')];
    const latin1Targets = /[^\0-\xff]/.test(text) ? [] : [getAtom('STRING')];

    if (target === getAtom('TARGETS')) {
      const targets = [target, getAtom('TIMESTAMP'), ...utf8Targets, ...latin1Targets];
      client.ChangeProperty(
        PROPERTY_MODE.replace,
        requestor,
        property,
        getAtom('ATOM'),
        32,
        targets,
      );
    } else if (target === getAtom('TIMESTAMP')) {
      client.ChangeProperty(PROPERTY_MODE.replace, requestor, property, getAtom('INTEGER'), 32, [
        ownedAt,
      ]);
    } else if (utf8Targets.includes(target)) {
      this.storeBytes(requestor, property, target, Buffer.from(text, 'utf8'));
    } else if (latin1Targets.includes(target)) {
      this.storeBytes(requestor, property, target, Buffer.from(text, 'latin1'));
    } else {
      return false;
    }
    return true;
  }

  /** Appending to one property needs no INCR transfer, whose state a stalled app would hold. */
  private storeBytes(requestor: number, property: number, type: number, bytes: Buffer): void {
    const { client } = this.connection;
    client.ChangeProperty(PROPERTY_MODE.replace, requestor, property, type, 8, []);
    for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
      const chunk = bytes.subarray(offset, offset + MAX_CHUNK_BYTES);
      client.ChangeProperty(PROPERTY_MODE.append, requestor, property, type, 8, chunk);
    }
  }
}

export function readClipboardOwner(connection: XConnection): Promise<number> {
  return connection.sendRequest((done) =>
    connection.client.GetSelectionOwner(connection.getAtom('CLIPBOARD'), done),
  );
}
