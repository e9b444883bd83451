import { DEFAULT_UPDATE_INTERVAL_SEC, SECOND_MS, type Clock } from "@hereabouts/contract";
import type { ProtocolName } from "@hereabouts/gateway/createGateway";
import { EventEmitter, once } from "node:events";
import { createConnection, type Socket } from "node:net";
import { createEviewCodec } from "./eviewCodec";
import type {
  FrameEffect,
  LocationSample,
  SimulatedAlarm,
  SimulatedFix,
  TrackerCodec,
  TrackerState,
} from "./trackerCodec";
import { createWatchCodec } from "./watchCodec";

export interface TrackerSimulatorOptions {
  protocol: ProtocolName;
  imei: string;
  /** The gateway's port for `protocol` on 127.0.0.1. */
  port: number;
  clock: Clock;
  batteryPct?: number;
  firmware?: string;
  /** Delay before a reconnection, and between resends of an unacknowledged alarm. */
  retryIntervalMs?: number;
}

type SimulatorEvents = Record<NonNullable<FrameEffect["event"]> | "connected", []>;

const CODEC_FACTORIES = { watch: createWatchCodec, eview: createEviewCodec };

/**
 * One tracker on a real TCP connection. It has no report timer: the caller decides what it sends and when.
 * While it is disconnected, it keeps its alarms and discards other frames.
 */
export class TrackerSimulator extends EventEmitter<SimulatorEvents> implements TrackerState {
  readonly protocol: ProtocolName;
  readonly imei: string;
  readonly firmware: string;
  batteryPct: number;
  cumulativeStepCount = 0;
  updateIntervalSec = DEFAULT_UPDATE_INTERVAL_SEC;
  sosContacts: string[] = [];
  isIgnoringCommands = false;
  /** The answer to a requestFix command. Sending a fix updates it. */
  position?: SimulatedFix;

  private readonly codec: TrackerCodec;
  private readonly retryIntervalMs: number;
  /** Oldest first. Only the first is in flight, because a watch's acknowledgement does not identify its alarm. */
  private readonly unacknowledgedAlarms: { sample: LocationSample; frame?: Buffer }[] = [];
  private socket?: Socket;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private resendTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: TrackerSimulatorOptions) {
    super();
    this.protocol = options.protocol;
    this.imei = options.imei;
    this.firmware = options.firmware ?? "SIM_V1.0";
    this.batteryPct = options.batteryPct ?? 80;
    this.retryIntervalMs = options.retryIntervalMs ?? 3 * SECOND_MS;
    this.codec = CODEC_FACTORIES[options.protocol](this);
  }

  get isConnected(): boolean {
    return this.socket?.readyState === "open";
  }

  get unacknowledgedAlarmCount(): number {
    return this.unacknowledgedAlarms.length;
  }

  /** Resolves when connected, and reconnects until `disconnect`. Each connection starts with a heartbeat. */
  async connect(): Promise<void> {
    if (!this.socket) this.openSocket();
    if (!this.isConnected) await once(this, "connected");
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    clearTimeout(this.resendTimer);
    if (this.isConnected) this.socket?.end();
    else this.socket?.destroy();
    this.socket = undefined;
  }

  /** An Eview heartbeat contains no battery level. */
  sendHeartbeat(): void {
    this.writeFrame(this.codec.encodeHeartbeat());
  }

  sendFix(fix: SimulatedFix): void {
    this.writeFrame(this.codec.encodeLocation(this.takeSample(fix)));
  }

  sendSos(fix?: SimulatedFix): void {
    this.raiseAlarm("sos", fix);
  }

  sendFall(fix?: SimulatedFix): void {
    this.raiseAlarm("fall", fix);
  }

  /** Reports `stepDelta` steps since the previous call. */
  sendSteps(stepDelta: number): void {
    this.cumulativeStepCount += stepDelta;
    this.writeFrame(this.codec.encodeSteps(stepDelta, this.options.clock.getNow()));
  }

  sendHeartRate(heartRate: number): void {
    this.writeFrame(this.codec.encodeHeartRate(heartRate, this.options.clock.getNow()));
  }

  private openSocket(): void {
    const socket = createConnection({ host: "127.0.0.1", port: this.options.port, noDelay: true }, () => {
      this.sendHeartbeat();
      this.sendOldestAlarm();
      this.emit("connected");
    });
    const handleChunk = this.codec.createChunkHandler();
    socket.on("data", (chunk) => {
      if (this.socket === socket) for (const effect of handleChunk(chunk)) this.applyEffect(effect);
    });
    socket.on("error", () => socket.destroy());
    socket.on("close", () => {
      if (this.socket === socket) this.reconnectTimer = setTimeout(() => this.openSocket(), this.retryIntervalMs);
    });
    this.socket = socket;
  }

  private applyEffect({ response, event }: FrameEffect): void {
    if (response) this.writeFrame(response);
    if (event === "fixRequested" && this.position) this.sendFix(this.position);
    if (event === "alarmAcknowledged") {
      this.unacknowledgedAlarms.shift();
      this.sendOldestAlarm();
    }
    if (event) this.emit(event);
  }

  private takeSample(fix?: SimulatedFix, alarm?: SimulatedAlarm): LocationSample {
    this.position = fix ?? this.position;
    const { batteryPct, cumulativeStepCount } = this;
    return { ts: this.options.clock.getNow(), fix, alarm, batteryPct, cumulativeStepCount };
  }

  private raiseAlarm(alarm: SimulatedAlarm, fix?: SimulatedFix): void {
    this.unacknowledgedAlarms.push({ sample: this.takeSample(fix, alarm) });
    if (this.unacknowledgedAlarms.length === 1) this.sendOldestAlarm();
  }

  private sendOldestAlarm(): void {
    clearTimeout(this.resendTimer);
    const [alarm] = this.unacknowledgedAlarms;
    if (!alarm || !this.isConnected) return;
    this.writeFrame((alarm.frame ??= this.codec.encodeLocation(alarm.sample)));
    this.resendTimer = setTimeout(() => this.sendOldestAlarm(), this.retryIntervalMs);
  }

  private writeFrame(frame: Buffer): void {
    if (this.isConnected) this.socket?.write(frame);
  }
}
