import { MINUTE_MS, type GatewayCommand } from "@hereabouts/contract";
import type { CommandStep, Protocol, TrackerRequest, TrackerResponse } from "../protocols/protocol";

const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;
/** TCP gives up retransmitting after about this duration, so an older request gets no response. */
const MAX_RESPONSE_DELAY_MS = 15 * MINUTE_MS;

export interface CommandChannelOptions<Frame> {
  protocol: Protocol<Frame>;
  commandAddress?: string;
  responseTimeoutMs: number;
  writeBytes(bytes: Buffer): void;
  onResult(commandId: string, response: TrackerResponse): void;
}

interface Execution<Frame> {
  /** Undefined for the protocol's setup steps. */
  commandId?: string;
  /** The current step is the first. Empty once the execution has ended. */
  remainingSteps: CommandStep<Frame>[];
  retryCount: number;
  nextAttemptAtMs: number;
}

interface SentRequest<Frame> extends Omit<TrackerRequest<Frame>, "bytes"> {
  execution: Execution<Frame>;
  step: CommandStep<Frame>;
  sentAtMs: number;
}

function createExecution<Frame>(remainingSteps: CommandStep<Frame>[], commandId?: string): Execution<Frame> {
  return { commandId, remainingSteps, retryCount: 0, nextAttemptAtMs: 0 };
}

/** Sends the commands of one connection, one request at a time, and attributes the tracker's responses to them. */
export class CommandChannel<Frame> {
  private executions: Execution<Frame>[] = [];
  private setupExecution?: Execution<Frame>;
  /** Includes the requests that timed out or were superseded, because their responses can still arrive. */
  private unansweredRequests: SentRequest<Frame>[] = [];
  private requestInFlight?: SentRequest<Frame>;
  private requestCount = 0;

  constructor(private readonly options: CommandChannelOptions<Frame>) {}

  /** Replaces the commands to send. A command that was already pending keeps its progress. */
  setPendingCommands(commands: GatewayCommand[], nowMs: number): void {
    if (commands.length === 0 && this.executions.length === 0) return;
    this.executions = commands.map(
      (command) =>
        this.findExecution(command.id) ?? createExecution(this.options.protocol.encodeCommand(command), command.id),
    );
    this.sendNextRequest(nowMs);
  }

  /** Has no effect after the first call. */
  startSetup(nowMs: number): void {
    if (this.setupExecution) return;
    this.setupExecution = createExecution(this.options.protocol.setupSteps);
    this.sendNextRequest(nowMs);
  }

  handleFrame(frame: Frame, nowMs: number): void {
    const oldestMatch = this.unansweredRequests.find((request) => request.matchResponse(frame));
    const response = oldestMatch?.matchResponse(frame);
    if (!oldestMatch || !response) return;
    // Trackers respond in order, so the oldest match is now either answered or ignored for good.
    this.unansweredRequests = this.unansweredRequests.filter((request) => request !== oldestMatch);
    const otherMatches = this.unansweredRequests.filter((request) => request.matchResponse(frame));
    const { execution, step } = oldestMatch;
    if (otherMatches.some((request) => request.execution !== execution)) {
      // The response fits several commands and confirms none. Each repetition eliminates one older request.
      if (this.requestInFlight && otherMatches.includes(this.requestInFlight)) this.requestInFlight = undefined;
    } else if (step === execution.remainingSteps[0]) {
      this.completeStep(execution, response);
    }
    this.sendNextRequest(nowMs);
  }

  checkDeadlines(nowMs: number): void {
    const { responseTimeoutMs } = this.options;
    while (nowMs - (this.unansweredRequests[0]?.sentAtMs ?? nowMs) > MAX_RESPONSE_DELAY_MS)
      this.unansweredRequests.shift();
    if (this.requestInFlight && nowMs - this.requestInFlight.sentAtMs >= responseTimeoutMs) {
      const { execution, isResponseOptional, sentAtMs } = this.requestInFlight;
      this.requestInFlight = undefined;
      if (isResponseOptional) {
        this.completeStep(execution, { state: "applied" });
      } else {
        const retryDelayMs = Math.min(responseTimeoutMs * 2 ** execution.retryCount++, MAX_RETRY_DELAY_MS);
        execution.nextAttemptAtMs = sentAtMs + retryDelayMs;
      }
    }
    this.sendNextRequest(nowMs);
  }

  private findExecution(commandId: string): Execution<Frame> | undefined {
    const executions = [...this.executions, ...this.unansweredRequests.map((request) => request.execution)];
    return executions.find((execution) => execution.commandId === commandId);
  }

  private completeStep(execution: Execution<Frame>, response: TrackerResponse): void {
    if (this.requestInFlight?.execution === execution) this.requestInFlight = undefined;
    execution.remainingSteps = response.state === "applied" ? execution.remainingSteps.slice(1) : [];
    execution.nextAttemptAtMs = 0;
    if (execution.commandId && execution.remainingSteps.length === 0)
      this.options.onResult(execution.commandId, response);
  }

  /** A pending command waits for another pending command, but not for a setup step or a superseded command. */
  private sendNextRequest(nowMs: number): void {
    if (this.requestInFlight && this.executions.includes(this.requestInFlight.execution)) return;
    const [dueExecution] = this.executions
      .filter(({ remainingSteps, nextAttemptAtMs }) => remainingSteps.length > 0 && nextAttemptAtMs <= nowMs)
      .sort((first, second) => first.nextAttemptAtMs - second.nextAttemptAtMs);
    const execution = dueExecution ?? (this.requestInFlight ? undefined : this.setupExecution);
    const step = execution?.remainingSteps[0];
    if (!execution || !step) return;
    const { commandAddress } = this.options;
    const { bytes, isResponseOptional, matchResponse } = step({
      commandAddress,
      requestIndex: this.requestCount++,
      retryCount: execution.retryCount,
    });
    this.requestInFlight = { isResponseOptional, matchResponse, execution, step, sentAtMs: nowMs };
    this.unansweredRequests.push(this.requestInFlight);
    this.options.writeBytes(bytes);
  }
}
