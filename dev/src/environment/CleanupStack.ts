/** Releases resources in the reverse order of their acquisition. Node 20 has no AsyncDisposableStack. */
export class CleanupStack {
  private readonly callbacks: (() => unknown)[] = [];

  addCallback(callback: () => unknown): void {
    this.callbacks.push(callback);
  }

  addResource<Resource extends { close(): unknown }>(resource: Resource): Resource {
    this.addCallback(() => resource.close());
    return resource;
  }

  async close(): Promise<void> {
    for (const callback of this.callbacks.splice(0).reverse()) await callback();
  }
}
