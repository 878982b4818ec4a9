interface Resource {
  close(): Promise<void>;
}

/** Closes resources in the reverse of the order in which they were started. */
export class ResourceStack {
  private readonly resources: Promise<Resource | null>[] = [];

  /** A resource that is still starting when `close` is called is closed once it has started. */
  addResource<Started extends Resource>(resource: Started | Promise<Started>): Promise<Started> {
    const started = Promise.resolve(resource);
    this.resources.push(started.catch(() => null));
    return started;
  }

  async close(): Promise<void> {
    while (this.resources.length > 0) await (await this.resources.pop())?.close();
  }
}
