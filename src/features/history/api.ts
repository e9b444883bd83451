import { sendRequest } from "@/api/httpClient";
import type { ExportCreation, ExportLink, FixHistory, Timeline, TimeRange } from "@hereabouts/contract";
import { convertToTrack, type Period, type Track } from "./track";

function convertToTimeRange({ fromMs, toMs }: Period): TimeRange {
  return { from: new Date(fromMs).toISOString(), to: new Date(toMs).toISOString() };
}

export async function fetchTrack(
  deviceId: string,
  period: Period,
  signal: AbortSignal,
  maxFixCount?: number,
): Promise<Track> {
  const params = { ...convertToTimeRange(period), maxFixCount };
  return convertToTrack(await sendRequest<FixHistory>("GET", `/devices/${deviceId}/fixes`, { params, signal }));
}

export function fetchTimeline(deviceId: string, period: Period, signal: AbortSignal): Promise<Timeline> {
  return sendRequest("GET", `/devices/${deviceId}/timeline`, { params: convertToTimeRange(period), signal });
}

export function createExport(deviceId: string, period: Period, format: ExportCreation["format"]): Promise<ExportLink> {
  return sendRequest("POST", `/devices/${deviceId}/exports`, { data: { ...convertToTimeRange(period), format } });
}
