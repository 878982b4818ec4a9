import type { Diagnostics } from '@remote-mac/client';
import type { DiagnosticsEventProps } from '@remote-mac/protocol';

type EventName = keyof DiagnosticsEventProps;

/** Records in memory what the real implementation would send. */
export class FakeDiagnostics implements Diagnostics {
  readonly events: { event: EventName; props: DiagnosticsEventProps[EventName] }[] = [];
  readonly crashes: unknown[] = [];
  isEnabled = false;

  track<Event extends EventName>(event: Event, props: DiagnosticsEventProps[Event]): void {
    if (this.isEnabled) this.events.push({ event, props });
  }

  reportCrash(error: unknown): void {
    if (this.isEnabled) this.crashes.push(error);
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
