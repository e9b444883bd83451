import type { Alarm, AlertType } from "@hereabouts/contract";
import { evaluateFence, isUsableFix, type FencePosition } from "../fences/evaluateFence";
import type { BatchChanges } from "./batchChanges";
import type { DeviceSnapshot, FenceSnapshot } from "./deviceSnapshots";
import { evaluateAlarm, type AlarmHistory } from "./evaluateAlarm";
import { evaluateBattery } from "./evaluateBattery";
import { createRollup, extendRollup, getBucketStartMs, type TimedFix } from "./fixRollups";
import type { ParsedReport } from "./parseReport";
import { getValueTimeMs, type ReportTime } from "./resolveReportTime";

const HEALTH_KINDS = ["stepDelta", "cumulativeStepCount", "heartRate"] as const;

function isNewer(timeMs: number, previousTimeMs: number | null | undefined): boolean {
  return timeMs > (previousTimeMs ?? -Infinity);
}

function isSamePosition(first: FencePosition, second: FencePosition): boolean {
  return first.lat === second.lat && first.lng === second.lng && first.accuracyM === second.accuracyM;
}

/** Runs the rules over the reports of one device, without I/O: updates `device` and appends to `changes`. */
export class ReportApplier {
  private healthTsMs: number | null = null;
  /** The distinct fixes that share the time of the fix being applied, in order of arrival. */
  private simultaneousFixes: TimedFix[] = [];

  constructor(
    private readonly device: DeviceSnapshot,
    private readonly changes: BatchChanges,
    private readonly alarmHistory: AlarmHistory = { receipts: [], sosTimesMs: [] },
  ) {}

  /** Applies `reports` in time order, each kind of data against the newest time of that kind. */
  applyReports(reports: ParsedReport[]): void {
    for (const report of reports.toSorted((left, right) => left.time.tsMs - right.time.tsMs)) {
      const { time, batteryPct, firmware } = report;
      const fix = report.fix && this.assignFixTime(report.fix, time);
      this.applyArrival(time);
      if (fix) this.applyFix(fix);
      if (batteryPct !== undefined) this.applyBattery(batteryPct, time);
      if (firmware !== undefined) this.applyFirmware(firmware, time);
      this.applyHealth(report);
      if (fix) this.applyFences(fix, time);
      for (const alarm of report.alarms) this.applyAlarm(alarm, time, fix);
    }
  }

  /** Distinct fixes with the same time are dated 1 ms apart, so that each counts. A repeated one keeps its time. */
  private assignFixTime(values: Omit<TimedFix, "tsMs">, time: ReportTime): TimedFix {
    const { lastFix } = this.device;
    const tsMs = getValueTimeMs(time, lastFix?.tsMs);
    if (this.simultaneousFixes[0]?.tsMs !== tsMs) this.simultaneousFixes = lastFix?.tsMs === tsMs ? [lastFix] : [];
    const repeatedFix = this.simultaneousFixes.find((fix) => isSamePosition(fix, values));
    if (repeatedFix) return repeatedFix;
    const { lat, lng, accuracyM, speedKmh, source } = values;
    const fix = { tsMs: tsMs + this.simultaneousFixes.length, lat, lng, accuracyM, speedKmh, source };
    this.simultaneousFixes.push(fix);
    return fix;
  }

  private applyArrival({ receivedAtMs }: ReportTime): void {
    const { device, changes } = this;
    if (!isNewer(receivedAtMs, device.lastSeenAtMs)) return;
    if (device.lastSeenAtMs === null) changes.firstReportDeviceIds.push(device.id);
    device.lastSeenAtMs = receivedAtMs;
    device.isReportTimeoutArmed = true;
    changes.changedDevices.add(device);
  }

  private applyFix(fix: TimedFix): void {
    const { device, changes } = this;
    const { id: deviceId, lastFix: previousFix } = device;
    changes.fixes.push({ deviceId, fix });
    if (!isNewer(fix.tsMs, device.emergencyTsMs)) changes.delayedFixes.push({ deviceId, fix });
    if (previousFix) this.applyRollup(fix, previousFix);
    if (!isNewer(fix.tsMs, previousFix?.tsMs)) return;
    device.lastFix = fix;
    changes.changedDevices.add(device);
  }

  /** Keeps the stored rollup of every bucket before that of the newest fix current. */
  private applyRollup(fix: TimedFix, previousFix: TimedFix): void {
    const { device, changes } = this;
    const { id: deviceId, openRollup } = device;
    const isSameBucket = getBucketStartMs(deviceId, fix.tsMs) === getBucketStartMs(deviceId, previousFix.tsMs);
    if (fix.tsMs === previousFix.tsMs) return;
    if (fix.tsMs < previousFix.tsMs) {
      if (!isSameBucket) return void changes.dueRollups.push({ deviceId, tsMs: fix.tsMs });
      device.openRollup = null;
      // Writing the state row also invalidates the openRollup of other servers.
      changes.changedDevices.add(device);
    } else if (isSameBucket) {
      if (openRollup) extendRollup(openRollup, fix);
    } else {
      if (openRollup) changes.completedRollups.push({ deviceId, rollup: openRollup });
      else changes.dueRollups.push({ deviceId, tsMs: previousFix.tsMs });
      device.openRollup = createRollup(fix);
    }
  }

  private applyFences(fix: TimedFix, time: ReportTime): void {
    const { device, changes } = this;
    if (!isUsableFix(fix) || !isNewer(fix.tsMs, device.usableFix?.tsMs)) return;
    device.usableFix = fix;
    changes.changedDevices.add(device);
    for (const fence of device.fences) {
      const { lastInside, isEnterArmed, hasExited, hasEntered } = evaluateFence(fence, fix);
      if (lastInside === fence.lastInside && isEnterArmed === fence.isEnterArmed) continue;
      changes.changedFences.set(Object.assign(fence, { lastInside, isEnterArmed }), device.id);
      if (hasExited && fence.alertsOn) this.raiseAlert("fenceExit", time, fix, fence);
      if (hasEntered && fence.enterAlertsOn) this.raiseAlert("fenceEnter", time, fix, fence);
    }
  }

  private applyBattery(batteryPct: number, time: ReportTime): void {
    const { device, changes } = this;
    const tsMs = getValueTimeMs(time, device.batteryTsMs);
    // Trackers count in seconds. Of two levels with the same time the lower one counts, in either order.
    const isLowerAtSameTime = tsMs === device.batteryTsMs && batteryPct < (device.batteryPct ?? 0);
    if (!isNewer(tsMs, device.batteryTsMs) && !isLowerAtSameTime) return;
    if (batteryPct !== device.batteryPct) changes.batteryReadings.push({ deviceId: device.id, tsMs, batteryPct });
    const { isLowBatteryArmed, hasBecomeLow } = evaluateBattery(device, batteryPct);
    device.batteryTsMs = tsMs;
    device.batteryPct = batteryPct;
    device.isLowBatteryArmed = isLowBatteryArmed;
    changes.changedDevices.add(device);
    if (hasBecomeLow) this.raiseAlert("lowBattery", time, device.lastFix);
  }

  private applyFirmware(firmware: string, time: ReportTime): void {
    const { device, changes } = this;
    const tsMs = getValueTimeMs(time, device.firmwareTsMs);
    if (!isNewer(tsMs, device.firmwareTsMs)) return;
    device.firmwareTsMs = tsMs;
    device.firmware = firmware;
    changes.changedDevices.add(device);
  }

  private applyHealth(report: ParsedReport): void {
    const tsMs = getValueTimeMs(report.time, this.healthTsMs);
    for (const kind of HEALTH_KINDS) {
      const value = report[kind];
      if (value === undefined) continue;
      this.changes.healthReadings.push({ deviceId: this.device.id, tsMs, kind, value });
      this.healthTsMs = tsMs;
    }
  }

  private applyAlarm(alarm: Alarm, time: ReportTime, fix: TimedFix | undefined): void {
    const { device, changes, alarmHistory } = this;
    const type = evaluateAlarm(alarmHistory, alarm, time);
    const receipt = { deviceId: device.id, alarm, reportedTsMs: time.reportedTsMs, receivedAtMs: time.receivedAtMs };
    alarmHistory.receipts.push(receipt);
    changes.alarmReceipts.push(receipt);
    if (!type) return;
    if (type === "sos") alarmHistory.sosTimesMs.push(time.tsMs);
    if (isNewer(time.tsMs, device.emergencyTsMs)) device.emergencyTsMs = time.tsMs;
    if (!fix) changes.fixRequestDeviceIds.add(device.id);
    this.raiseAlert(type, time, fix ?? device.lastFix);
  }

  private raiseAlert(type: AlertType, time: ReportTime, position: TimedFix | null, fence?: FenceSnapshot): void {
    this.changes.alerts.push({
      deviceId: this.device.id,
      type,
      ts: new Date(time.tsMs),
      receivedAt: new Date(time.receivedAtMs),
      lat: position?.lat,
      lng: position?.lng,
      accuracyM: position?.accuracyM,
      positionTs: position && new Date(position.tsMs),
      fenceId: fence?.id,
      fenceName: fence?.name,
      batteryPct: this.device.batteryPct,
    });
  }
}
