type Listener = (payload?: unknown) => void;

/** Stands in for the native `HostSocket` and `VideoDecoder`. It records calls and emits on request. */
export class FakeSharedObject {
  static latestInstance: FakeSharedObject | null = null;
  readonly calls: unknown[][] = [];
  private readonly listeners = new Map<string, Listener>();

  readonly connect = this.createRecorder('connect');
  readonly send = this.createRecorder('send');
  readonly enqueueFrame = this.createRecorder('enqueueFrame');
  readonly close = this.createRecorder('close');

  constructor() {
    FakeSharedObject.latestInstance = this;
  }

  release(): void {
    this.calls.push(['release']);
    // Hermes cannot clear the native state of a frozen object.
    if (Object.isFrozen(this)) throw new Error('failed to define internal native state property');
  }

  addListener(eventName: string, listener: Listener): { remove(): void } {
    this.listeners.set(eventName, listener);
    return { remove: () => this.listeners.delete(eventName) };
  }

  emit(eventName: string, payload?: unknown): void {
    this.listeners.get(eventName)?.(payload);
  }

  private createRecorder(functionName: string): (...callArguments: unknown[]) => void {
    return (...callArguments) => this.calls.push([functionName, ...callArguments]);
  }
}
