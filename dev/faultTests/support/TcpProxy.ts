import { once } from "node:events";
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from "node:net";

/** Forwards loopback connections to `target`, and injects network faults into them. */
export class TcpProxy {
  isRefusingConnections = false;
  refusedConnectionCount = 0;
  private readonly sockets = new Set<Socket>();
  private readonly stalledSockets = new WeakSet<Socket>();
  private readonly listener = createServer({ allowHalfOpen: true, noDelay: true }, (socket) => {
    if (this.isRefusingConnections) {
      this.refusedConnectionCount += 1;
      socket.resetAndDestroy();
      return;
    }
    const upstreamSocket = connect({ ...this.target, allowHalfOpen: true }).setNoDelay();
    this.forwardSocket(socket, upstreamSocket);
    this.forwardSocket(upstreamSocket, socket);
  });
  private interceptChunk?: (chunk: Buffer) => Buffer;

  constructor(private readonly target: NetConnectOpts) {}

  get port(): number {
    return (this.listener.address() as AddressInfo).port;
  }

  async listen(): Promise<this> {
    await once(this.listener.listen(0, "127.0.0.1"), "listening");
    return this;
  }

  destroyConnections(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  /**
   * Resolves after forwarding a chunk that contains `text`, without its last `omittedByteCount` bytes. The connections
   * that are open at that time then forward neither data nor a close. Later connections are unaffected.
   */
  stallConnectionsAfter(text: string, omittedByteCount = 0): Promise<void> {
    return new Promise((resolve) => {
      this.interceptChunk = (chunk) => {
        if (!chunk.includes(text)) return chunk;
        this.interceptChunk = undefined;
        for (const socket of this.sockets) this.stalledSockets.add(socket);
        resolve();
        return chunk.subarray(0, chunk.length - omittedByteCount);
      };
    });
  }

  async close(): Promise<void> {
    this.destroyConnections();
    await once(this.listener.close(), "close");
  }

  private forwardSocket(source: Socket, destination: Socket): void {
    const isStalled = (): boolean => this.stalledSockets.has(source);
    this.sockets.add(source);
    source.on("data", (chunk) => {
      if (isStalled()) return;
      destination.write(this.interceptChunk?.(chunk) ?? chunk);
    });
    source.on("end", () => isStalled() || destination.end());
    source.on("error", () => isStalled() || destination.destroy());
    source.on("close", () => this.sockets.delete(source));
  }
}
