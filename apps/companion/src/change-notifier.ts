/** Calls its listeners once for all changes of one synchronous run, when the state is consistent. */
export class ChangeNotifier {
  private readonly listeners = new Set<() => void>();
  private isScheduled = false;

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  notifyChange(): void {
    if (this.isScheduled) return;
    this.isScheduled = true;
    queueMicrotask(() => {
      this.isScheduled = false;
      for (const listener of this.listeners) listener();
    });
  }
}
