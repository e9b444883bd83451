import { HOUR_MS, SECOND_MS } from "@hereabouts/contract";
import type { ProtocolName } from "@hereabouts/gateway/createGateway";
import { COMMAND } from "@hereabouts/gateway/protocols/eview/codes";
import { EviewFramer } from "@hereabouts/gateway/protocols/eview/framing";
import { connect, type Socket } from "node:net";
import { buildEviewLocationFrame } from "../../src/simulator/eviewFrames";
import { TrackerSimulator } from "../../src/simulator/TrackerSimulator";
import { HOME_POSITION, type TestDevice } from "../../src/testing/fixtures";

const REPORT_INTERVAL_MS = 50;
const REPORTS_PER_SOS = 8;

/** A tracker that sends reports continuously and records them. Each has a fix, and is identified by its `ts`. */
export abstract class ReportSource {
  readonly sentTimesMs: number[] = [];
  readonly sosTimesMs: number[] = [];
  readonly acknowledgedTimesMs: number[] = [];
  /** Both protocols have a resolution of 1 s, so `ts` advances faster than real time and must start in the past. */
  private readonly firstTimeMs = new Date().setMilliseconds(0) - 2 * HOUR_MS;
  private readonly timer = setInterval(() => this.sendReport(), REPORT_INTERVAL_MS);

  constructor(readonly device: TestDevice) {}

  /** Stops the timer and sends one more report, of a kind that the gateway acknowledges. */
  sendLastReport(): void {
    clearInterval(this.timer);
    this.sendReport(true);
  }

  close(): void {
    clearInterval(this.timer);
    this.disconnect();
  }

  protected allocateTime(): Date {
    const timeMs = this.firstTimeMs + this.sentTimesMs.length * SECOND_MS;
    this.sentTimesMs.push(timeMs);
    return new Date(timeMs);
  }

  protected abstract sendReport(isLast?: boolean): void;
  protected abstract disconnect(): void;
}

/** Sends fixes and SOS presses, and resends each SOS until it is acknowledged. */
export class SosSource extends ReportSource {
  private readonly simulator: TrackerSimulator;

  constructor(device: TestDevice, protocol: ProtocolName, port: number) {
    super(device);
    const clock = { getNow: () => this.allocateTime() };
    this.simulator = new TrackerSimulator({ protocol, imei: device.imei, port, clock, retryIntervalMs: 300 });
    this.simulator.on("alarmAcknowledged", () => {
      const timeMs = this.sosTimesMs[this.acknowledgedTimesMs.length];
      if (timeMs !== undefined) this.acknowledgedTimesMs.push(timeMs);
    });
    void this.simulator.connect();
  }

  protected sendReport(isLast = false): void {
    const isSosDue = this.sentTimesMs.length % REPORTS_PER_SOS === 0 && this.simulator.unacknowledgedAlarmCount === 0;
    if (!isSosDue && !isLast) return this.simulator.sendFix(HOME_POSITION);
    this.simulator.sendSos(HOME_POSITION);
    this.sosTimesMs.push(...this.sentTimesMs.slice(-1));
  }

  protected disconnect(): void {
    this.simulator.disconnect();
  }
}

/** Sends Eview fixes without alarms, each once. Eview is the only protocol that acknowledges such frames. */
export class FixSource extends ReportSource {
  private socket?: Socket;

  constructor(
    device: TestDevice,
    private readonly port: number,
  ) {
    super(device);
  }

  protected sendReport(): void {
    if (!this.socket?.writable) this.socket = this.openSocket();
    const sample = { ts: this.allocateTime(), fix: HOME_POSITION, batteryPct: 80 };
    this.socket.write(buildEviewLocationFrame(this.device.imei, this.sentTimesMs.length, sample));
  }

  protected disconnect(): void {
    this.socket?.destroy();
  }

  private openSocket(): Socket {
    const framer = new EviewFramer();
    const socket = connect({ host: "127.0.0.1", port: this.port, noDelay: true });
    socket.on("data", (chunk) => {
      for (const { command, sequenceId } of framer.readFrames(chunk))
        if (command === COMMAND.response) this.acknowledgedTimesMs.push(this.sentTimesMs[sequenceId - 1] as number);
    });
    return socket.on("error", () => socket.destroy());
  }
}
