import { SECOND_MS } from "@hereabouts/contract";
import { randomUUID } from "node:crypto";
import type { Socket } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import type { Logger } from "pino";

const CHECK_INTERVAL_MS = 2 * SECOND_MS;
const PROBE_TIMEOUT_MS = 10 * SECOND_MS;
const BACKEND_FILTER = "FROM pg_stat_activity WHERE application_name = ANY($1)";

class MonitoredConnection {
  /** Identifies the backend. After a failover, a pid could identify an unrelated one. */
  readonly applicationName = `hereabouts-${randomUUID()}`;
  readonly socket: Socket;
  private answeredByteCount = 0;
  private sampledByteCount = 0;

  constructor(client: pg.Client) {
    this.socket = client.connection.stream as Socket;
    client.on("drain", () => (this.answeredByteCount = this.socket.bytesWritten));
  }

  /** True if a query is pending and no byte has been transferred since `sampleByteCount`. */
  get isWaiting(): boolean {
    const { bytesRead, bytesWritten, destroyed } = this.socket;
    return !destroyed && bytesWritten > this.answeredByteCount && bytesRead + bytesWritten === this.sampledByteCount;
  }

  sampleByteCount(): void {
    this.sampledByteCount = this.socket.bytesRead + this.socket.bytesWritten;
  }
}

/**
 * Detects a pooled connection that has failed without a socket error, and would block its queries indefinitely.
 * A query timeout cannot distinguish that from a long migration or purge, so a new connection checks whether the
 * backend is still executing.
 */
export class StallDetector {
  private readonly connections = new Set<MonitoredConnection>();
  /** The backends of destroyed sockets. They receive no close, and keep their device locks until terminated. */
  private readonly orphanedNames = new Set<string>();

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  async monitorClient(client: pg.Client): Promise<void> {
    const connection = new MonitoredConnection(client);
    this.connections.add(connection);
    client.once("end", () => this.connections.delete(connection));
    await client.query(`SET application_name = ${pg.escapeLiteral(connection.applicationName)}`);
  }

  /** Resolves after `pool` has ended. */
  async runCheckLoop(pool: pg.Pool): Promise<void> {
    while (!pool.ended) {
      for (const connection of this.connections) connection.sampleByteCount();
      await sleep(CHECK_INTERVAL_MS, undefined, { ref: false });
      const connections = [...this.connections];
      if (this.orphanedNames.size > 0 || connections.some(({ isWaiting }) => isWaiting))
        await this.probeBackends(connections);
    }
  }

  private async probeBackends(connections: MonitoredConnection[]): Promise<void> {
    const names = connections.map(({ applicationName }) => applicationName);
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: PROBE_TIMEOUT_MS,
      query_timeout: PROBE_TIMEOUT_MS,
    });
    const logProbeError = (error: unknown): void => this.logger.warn({ err: error }, "Database probe failed");
    client.on("error", logProbeError);
    try {
      await client.connect();
      const { rows } = await client.query<{ name: string }>(
        `SELECT application_name AS name ${BACKEND_FILTER} AND wait_event_type IS DISTINCT FROM 'Client'`,
        [names],
      );
      const executingNames = rows.map(({ name }) => name);
      this.destroyIfStalled(connections, executingNames);
      await client.query(`SELECT pg_terminate_backend(pid) ${BACKEND_FILTER}`, [[...this.orphanedNames]]);
      this.orphanedNames.clear();
    } catch (error) {
      logProbeError(error);
      // An error response, such as too_many_connections, shows that PostgreSQL is reachable.
      if (!(error instanceof pg.DatabaseError)) this.destroyIfStalled(connections, []);
    } finally {
      void client.end();
    }
  }

  /** Destroys all `connections` if one has stalled, because the idle ones would otherwise stall one after another. */
  private destroyIfStalled(connections: MonitoredConnection[], executingNames: string[]): void {
    if (!connections.some(({ isWaiting, applicationName }) => isWaiting && !executingNames.includes(applicationName)))
      return;
    this.logger.error("A database connection has stopped responding; replacing all pooled connections");
    for (const { socket, applicationName } of connections) {
      socket.destroy();
      this.orphanedNames.add(applicationName);
    }
  }
}
