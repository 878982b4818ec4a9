import {
  DIAGNOSTICS_FORMAT_VERSION,
  diagnosticsEventSchema,
  MAX_BATCH_EVENT_COUNT,
  type Clock,
  type CryptoProvider,
  type DiagnosticsBatch,
  type DiagnosticsEvent,
  type DiagnosticsEventProps,
} from '@remote-mac/protocol';

import type { Diagnostics, KeyValueStorage } from '../client-services';
import { describeCrash } from './describe-crash';
import { deleteDistinctId, loadDistinctId } from './distinct-id';

/** Past this count the oldest event is dropped. */
const MAX_QUEUED_EVENT_COUNT = 100;
const REQUEST_TIMEOUT_MS = 10_000;

interface HttpDiagnosticsOptions extends Pick<DiagnosticsBatch, 'platform' | 'appVersion'> {
  /** The URL of the server's `POST /v1/events`. With null, nothing is sent. */
  endpointUrl: string | null;
  appStorage: KeyValueStorage;
  cryptoProvider: CryptoProvider;
  clock: Clock;
}

/** Posts one batch at a time. A batch that fails is dropped, never retried or written to disk. */
export class HttpDiagnostics implements Diagnostics {
  private isEnabled = false;
  private queue: DiagnosticsEvent[] = [];
  private activeRequest: AbortController | null = null;
  private lastTask: Promise<void> = Promise.resolve();
  private isSendScheduled = false;

  constructor(private readonly options: HttpDiagnosticsOptions) {}

  track<Event extends keyof DiagnosticsEventProps>(
    event: Event,
    props: DiagnosticsEventProps[Event],
  ): void {
    this.enqueueEvent({ event, props });
  }

  reportCrash(error: unknown): void {
    this.enqueueEvent({ event: 'crash', props: describeCrash(error) });
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (isEnabled) return;
    this.queue = [];
    this.activeRequest?.abort();
    // Events after a later opt-in cannot be linked to earlier ones.
    this.scheduleTask(() => deleteDistinctId(this.options.appStorage));
  }

  /** Resolves when every event tracked so far has been sent or dropped. */
  async waitUntilIdle(): Promise<void> {
    let awaitedTask: Promise<void>;
    do {
      awaitedTask = this.lastTask;
      await awaitedTask;
    } while (awaitedTask !== this.lastTask);
  }

  private enqueueEvent(candidate: unknown): void {
    const { data: event } = diagnosticsEventSchema.safeParse(candidate);
    if (!this.isEnabled || !event) return;
    this.queue = [...this.queue, event].slice(-MAX_QUEUED_EVENT_COUNT);
    this.scheduleSend();
  }

  private scheduleSend(): void {
    const { endpointUrl } = this.options;
    if (endpointUrl === null || this.isSendScheduled || this.queue.length === 0) return;
    this.isSendScheduled = true;
    this.scheduleTask(async () => {
      this.isSendScheduled = false;
      const events = this.queue.splice(0, MAX_BATCH_EVENT_COUNT);
      this.scheduleSend();
      if (events.length > 0) await this.sendBatch(endpointUrl, events);
    });
  }

  /** Tasks run in order. Their failures are discarded, because diagnostics never affect the app. */
  private scheduleTask(task: () => Promise<void>): void {
    this.lastTask = this.lastTask.then(task).catch(() => undefined);
  }

  private async sendBatch(endpointUrl: string, events: DiagnosticsEvent[]): Promise<void> {
    const { appStorage, cryptoProvider, clock, platform, appVersion } = this.options;
    const request = new AbortController();
    this.activeRequest = request;
    const cancelTimeout = clock.startTimer(REQUEST_TIMEOUT_MS, () => request.abort());
    try {
      const batch: DiagnosticsBatch = {
        version: DIAGNOSTICS_FORMAT_VERSION,
        distinctId: await loadDistinctId(appStorage, cryptoProvider),
        platform,
        appVersion,
        events,
      };
      if (request.signal.aborted) return;
      await fetch(endpointUrl, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(batch),
        credentials: 'omit',
        redirect: 'error',
        signal: request.signal,
      });
    } finally {
      cancelTimeout();
      this.activeRequest = null;
    }
  }
}
