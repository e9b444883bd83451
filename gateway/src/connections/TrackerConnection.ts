import type { GatewayCommand, Report } from "@hereabouts/contract";
import type { Socket } from "node:net";
import { CommandChannel } from "../commands/CommandChannel";
import type { CommandDispatcher } from "../commands/CommandDispatcher";
import type { GatewayContext } from "../context";
import { ProtocolError, type Protocol } from "../protocols/protocol";
import { ReportBuilder } from "../reports/ReportBuilder";
import type { ReportQueue } from "../reports/ReportQueue";
import type { Connection, ConnectionRegistry } from "./ConnectionRegistry";
import { FrameReader, type FrameListener } from "./FrameReader";
import type { ReadScheduler } from "./ReadScheduler";

export interface ConnectionContext extends GatewayContext {
  registry: ConnectionRegistry;
  readScheduler: ReadScheduler;
  reportQueue: ReportQueue;
  commandDispatcher: CommandDispatcher;
}

/** One tracker's TCP connection: queues the reports of its frames, and writes replies and commands. */
export class TrackerConnection<Frame> implements Connection, FrameListener<Frame> {
  trackerId?: string;
  private readonly frameReader: FrameReader<Frame>;
  private commandChannel?: CommandChannel<Frame>;
  private closeAtMs: number;
  private queuedReportCount = 0;
  private hasLoggedError = false;
  /** A closed socket has no remoteAddress. */
  private readonly remoteAddress?: string;
  private readonly reportBuilder = new ReportBuilder();

  constructor(
    private readonly context: ConnectionContext,
    private readonly protocol: Protocol<Frame>,
    private readonly socket: Socket,
  ) {
    const { limits, readScheduler } = context;
    this.frameReader = new FrameReader(socket, protocol.createFramer(), readScheduler, this);
    this.closeAtMs = performance.now() + limits.identificationTimeoutMs;
    this.remoteAddress = socket.remoteAddress;
    socket.on("error", (error) => this.close(error.message));
    socket.on("close", () => this.handleClose());
  }

  get isThrottled(): boolean {
    return this.queuedReportCount > this.context.limits.throttleReportCount;
  }

  setPendingCommands(commands: GatewayCommand[], nowMs: number): void {
    this.commandChannel?.setPendingCommands(commands, nowMs);
  }

  checkDeadlines(nowMs: number): void {
    this.frameReader.checkDeadlines(nowMs, this.context.limits.frameStallTimeoutMs);
    this.commandChannel?.checkDeadlines(nowMs);
    if (nowMs >= this.closeAtMs) this.close(this.trackerId ? "idle timeout" : "identification timeout");
  }

  stopReading(): void {
    this.frameReader.stopReading();
    this.commandChannel = undefined;
  }

  close(reason: string): void {
    this.context.logger.debug({ trackerId: this.trackerId, reason }, "Closing a connection");
    this.socket.destroy();
  }

  handleFrame(frame: Frame, nowMs: number): void {
    const receivedAt = this.context.clock.getNow();
    const message = this.protocol.decodeFrame(frame, receivedAt);
    const { trackerId = this.trackerId, reports, reply, isHeartbeat } = message;
    if (!trackerId) {
      // Nothing can be stored without an id. An alarm stays unacknowledged, so that the tracker resends it.
      if (!reports.some((report) => report.alarms)) this.writeBytes(reply);
      return;
    }
    if (!this.trackerId) this.bindTracker(trackerId, message.commandAddress);
    const isReplyImmediate = isHeartbeat || reports.length === 0;
    if (isReplyImmediate) this.writeBytes(reply);
    if (reports.length > 0)
      this.enqueueReports(
        trackerId,
        this.reportBuilder.buildReports(trackerId, message, receivedAt),
        isReplyImmediate ? undefined : reply,
      );
    if (trackerId === this.trackerId) this.commandChannel?.handleFrame(frame, nowMs);
    this.closeAtMs = nowMs + this.context.limits.idleTimeoutMs;
  }

  handleError(error: Error): void {
    const { remoteAddress } = this;
    const fields =
      error instanceof ProtocolError
        ? { remoteAddress, trackerId: error.trackerId ?? this.trackerId }
        : { remoteAddress, trackerId: this.trackerId, stack: error.stack };
    const message = error instanceof ProtocolError ? error.message : "Cannot process a frame";
    this.context.rateLimitedLogger.writeLine("error", fields, message);
    this.hasLoggedError = true;
    this.close(message);
  }

  private handleClose(): void {
    this.stopReading();
    this.context.registry.removeConnection(this);
    if (this.trackerId || this.hasLoggedError || this.socket.bytesRead === 0) return;
    this.handleError(
      new ProtocolError("Unsupported format: no valid frame with a tracker id; check the tracker's port"),
    );
  }

  private bindTracker(trackerId: string, commandAddress?: string): void {
    const { registry, limits, commandDispatcher, logger } = this.context;
    this.trackerId = trackerId;
    // The last frames of a closed connection must not displace the tracker's next connection.
    if (this.socket.destroyed) return;
    this.commandChannel = new CommandChannel({
      protocol: this.protocol,
      commandAddress,
      responseTimeoutMs: limits.commandResponseTimeoutMs,
      writeBytes: (bytes) => this.writeBytes(bytes),
      onResult: (commandId, response) => commandDispatcher.recordResult(commandId, response),
    });
    registry.bindTracker(trackerId, this);
    logger.debug({ trackerId }, "Tracker connected");
  }

  private enqueueReports(trackerId: string, reports: Report[], acknowledgement?: Buffer): void {
    const reportCount = reports.length;
    this.queuedReportCount += reportCount;
    this.context.reportQueue.enqueueReports(trackerId, reports, acknowledgement !== undefined, (outcome) => {
      this.queuedReportCount -= reportCount;
      if (outcome !== "dropped") this.writeBytes(acknowledgement);
      if (outcome === "stored" && trackerId === this.trackerId) this.commandChannel?.startSetup(performance.now());
    });
  }

  private writeBytes(bytes?: Buffer): void {
    if (!bytes || !this.socket.writable) return;
    this.socket.write(bytes);
    if (this.socket.writableLength > this.context.limits.maxWriteBufferBytes) this.close("write buffer limit exceeded");
  }
}
