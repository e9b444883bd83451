import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK_HOST } from "./startBackend";

/** Throws one line that names the first of `ports` that cannot be bound. */
export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    // Metro binds "localhost", which can resolve to ::1.
    for (const host of [LOOPBACK_HOST, "localhost"]) {
      const listener = createServer().listen(port, host);
      await once(listener, "listening").catch((error: NodeJS.ErrnoException) => {
        throw new Error(
          `The ${name} port ${port} is not available: ${error.code}. Stop the program that uses it, or set PORT_OFFSET to shift every port.`,
        );
      });
      await once(listener.close(), "close");
    }
  }
}
