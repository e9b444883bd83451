import { once } from "node:events";
import { createServer } from "node:net";
import { LOOPBACK_HOST } from "./startBackend";

/** Throws one line that names the first of `ports` that cannot be bound. */
export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const listener = createServer().listen(port, LOOPBACK_HOST);
    await once(listener, "listening").catch((error: NodeJS.ErrnoException) => {
      throw new Error(
        `The ${name} port ${port} is not available: ${error.code}. Stop the program that uses it, or set PORT_OFFSET to shift every port.`,
      );
    });
    await once(listener.close(), "close");
  }
}
