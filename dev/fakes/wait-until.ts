const DEFAULT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 5;

type Falsy = false | null | undefined;

/** Polls in real time until `getValue` returns something other than false, null or undefined. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value !== false && value !== null && value !== undefined) return value;
    if (performance.now() > deadlineMs) {
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}
