import { MAX_TEXT_LENGTH, type InputMessage } from '@remote-mac/protocol';

import type { HostChannel } from '../connection/reconnecting-connection';
import { RequestError } from '../connection/request-error';
import { assertClipboardSize } from './assert-clipboard-size';

/** Past this count, the whole queue is discarded. */
const MAX_QUEUED_INPUT_COUNT = 2000;
/** A code point takes at most two UTF-16 code units. */
const TEXT_CHUNK_PATTERN = new RegExp(`[^]{1,${MAX_TEXT_LENGTH / 2}}`, 'gu');

interface QueuedInput {
  send(): void;
  discard?(): void;
}

/**
 * Sends input in order. `clip.set` travels on the bulk channel, which control messages overtake,
 * so later input waits for its reply; otherwise a paste or a read would get the old text.
 */
export class InputSender {
  private queuedInputs: QueuedInput[] = [];
  private isClipboardPending = false;
  /** From the host's latest `input.refused`. */
  inputEpoch = 0;

  constructor(
    private readonly channel: HostChannel,
    private readonly onDiscard: () => void,
  ) {}

  sendInput(message: InputMessage): void {
    for (const part of splitMessage(message)) {
      this.enqueueInput({
        send: () => this.channel.sendMessage({ ...part, inputEpoch: this.inputEpoch }),
      });
    }
  }

  runMenuItem(id: string): Promise<void> {
    return this.enqueueRequest(async () => {
      await this.channel.sendRequest({ t: 'menu.run', id });
    });
  }

  async sendClipboard(text: string): Promise<void> {
    assertClipboardSize(text);
    return this.enqueueRequest(async () => {
      this.isClipboardPending = true;
      try {
        await this.channel.sendRequest({ t: 'clip.set', s: text });
      } catch (error) {
        this.discardInput();
        throw error;
      } finally {
        this.isClipboardPending = false;
        this.flushInput();
      }
    });
  }

  async readClipboard(): Promise<string> {
    const { text } = await this.enqueueRequest(() => this.channel.sendRequest({ t: 'clip.get' }));
    assertClipboardSize(text);
    return text;
  }

  /** Input is never replayed. */
  discardInput(): void {
    const discardedInputs = this.queuedInputs;
    this.queuedInputs = [];
    for (const input of discardedInputs) input.discard?.();
    this.onDiscard();
  }

  private enqueueRequest<Reply>(sendRequest: () => Promise<Reply>): Promise<Reply> {
    return new Promise((resolve, reject) => {
      this.enqueueInput({
        send: () => resolve(sendRequest()),
        discard: () => reject(new RequestError('DISCONNECTED')),
      });
    });
  }

  private enqueueInput(input: QueuedInput): void {
    this.queuedInputs.push(input);
    if (this.queuedInputs.length > MAX_QUEUED_INPUT_COUNT) this.discardInput();
    this.flushInput();
  }

  private flushInput(): void {
    while (!this.isClipboardPending && this.queuedInputs.length > 0)
      this.queuedInputs.shift()?.send();
  }
}

/** Cuts a `text` message to the protocol's limits. An empty one yields nothing. */
function splitMessage(message: InputMessage): InputMessage[] {
  if (message.t !== 'text') return [message];
  const deleteCount = message.deleteCount ?? 0;
  if (message.s.length <= MAX_TEXT_LENGTH && deleteCount <= MAX_TEXT_LENGTH) {
    return message.s === '' && deleteCount === 0 ? [] : [message];
  }
  const parts: InputMessage[] = [];
  for (let remainingCount = deleteCount; remainingCount > 0; remainingCount -= MAX_TEXT_LENGTH) {
    parts.push({ t: 'text', s: '', deleteCount: Math.min(remainingCount, MAX_TEXT_LENGTH) });
  }
  for (const chunk of message.s.match(TEXT_CHUNK_PATTERN) ?? [])
    parts.push({ t: 'text', s: chunk });
  return parts;
}
