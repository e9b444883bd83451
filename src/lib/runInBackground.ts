/** Logs the rejection of `promise`. For work whose failure the user cannot act on. */
export function runInBackground(operationName: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => console.warn(`${operationName} failed`, error));
}
