import { MAX_CLIPBOARD_BYTES, type ErrorCode, type InputMessage } from '@remote-mac/protocol';
import type PQueue from 'p-queue';

import type { Context } from '../context';
import type { DesktopWindow } from '../desktop/desktop';
import { getErrorCode, logFailure, RefusalError, runInBackground } from '../errors';
import { InputInjector, type QueuedInput } from './input-injector';
import { mergeInput } from './merge-input';

// Past either limit the whole queue is discarded, because input with a gap does the wrong thing.
const MAX_QUEUED_TASK_COUNT = 4096;
const MAX_QUEUED_TEXT_LENGTH = 4 * MAX_CLIPBOARD_BYTES;

interface InputQueueOptions {
  context: Context;
  /** Serial, and shared by all queues of the host: a release precedes the next session's input. */
  executor: PQueue;
  window: DesktopWindow;
  getGeometryGeneration(): number;
  onRefused(code: ErrorCode, inputEpoch: number): void;
}

/** The state that a refusal discards. */
interface Epoch {
  index: number;
  abortController: AbortController;
  injector: InputInjector;
  /** The last task, if it is input that has not started. */
  mergeableInput: QueuedInput | null;
}

/** The ordered input of one connection to one window. */
export class InputQueue {
  private epoch: Epoch;
  private queuedTextLength = 0;
  private isClosed = false;

  constructor(private readonly options: InputQueueOptions) {
    this.epoch = this.createEpoch(0);
  }

  /** False for input that the phone sent before it learned of the latest refusal. */
  isCurrentInput({ inputEpoch = this.epoch.index }: InputMessage): boolean {
    return inputEpoch >= this.epoch.index;
  }

  enqueueInput(message: InputMessage): void {
    const { epoch } = this;
    const mergedMessage = epoch.mergeableInput && mergeInput(epoch.mergeableInput.message, message);
    if (epoch.mergeableInput && mergedMessage) {
      epoch.mergeableInput.message = mergedMessage;
      return;
    }
    const { clock, logger } = this.options.context;
    const input = { message, receivedAtMs: clock.getMonotonicMs() };
    const textLength = message.t === 'text' ? message.s.length : 0;
    const injecting = this.addTask(textLength, input, async (signal) => {
      if (epoch.mergeableInput === input) epoch.mergeableInput = null;
      try {
        await epoch.injector.injectInput(input);
      } catch (error) {
        // Refused inside the task, before the executor starts the next one.
        logFailure(logger, 'Injecting input', error);
        if (!signal.aborted) this.refuseInput(getErrorCode(error));
      }
    });
    runInBackground(logger, 'Queueing input', injecting);
  }

  /** Runs `command` in order with the input. It rejects if the queue is discarded first. */
  enqueueCommand<Result>(
    command: (signal: AbortSignal) => Promise<Result>,
    textLength = 0,
  ): Promise<Result> {
    return this.addTask(textLength, null, command);
  }

  /** Discards the queue, releases what is held, and starts the next epoch. */
  refuseInput(code: ErrorCode): void {
    if (this.isClosed) return;
    this.discardEpoch(code);
    this.epoch = this.createEpoch(this.epoch.index + 1);
    this.options.onRefused(code, this.epoch.index);
  }

  /** Discards the queue and releases what is held. */
  close(): void {
    this.isClosed = true;
    this.discardEpoch('SESSION_NOT_FOUND');
  }

  private async addTask<Result>(
    textLength: number,
    input: QueuedInput | null,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const { executor } = this.options;
    const { signal } = this.epoch.abortController;
    if (
      executor.size >= MAX_QUEUED_TASK_COUNT ||
      this.queuedTextLength + textLength > MAX_QUEUED_TEXT_LENGTH
    ) {
      this.refuseInput('INPUT_QUEUE_FULL');
      throw new RefusalError('INPUT_QUEUE_FULL');
    }
    this.epoch.mergeableInput = input;
    this.queuedTextLength += textLength;
    const runTask = async (): Promise<Result> => {
      this.queuedTextLength -= textLength;
      signal.throwIfAborted();
      return task(signal);
    };
    return executor.add(runTask, { throwOnTimeout: true });
  }

  private discardEpoch(code: ErrorCode): void {
    const { context, executor } = this.options;
    this.epoch.abortController.abort(new RefusalError(code));
    // Only a release can exceed the limit, so in that case one is already the last task.
    if (executor.size > MAX_QUEUED_TASK_COUNT) return;
    const releasing = executor.add(() => context.desktop.releaseInput());
    runInBackground(context.logger, 'Releasing input', releasing);
  }

  private createEpoch(index: number): Epoch {
    const { context, window, getGeometryGeneration } = this.options;
    const abortController = new AbortController();
    const { signal } = abortController;
    const { desktop } = context;
    const injector = new InputInjector({ desktop, window, getGeometryGeneration, signal });
    return { index, abortController, injector, mergeableInput: null };
  }
}
