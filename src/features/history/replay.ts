import { SECOND_MS } from "@hereabouts/contract";
import { scaleLinear, type ScaleLinear } from "d3-scale";
import { createStore, type StoreApi } from "zustand";
import { findMovements } from "./movements";
import type { Period, Track } from "./track";

interface ReplayState {
  timeMs: number;
  isPlaying: boolean;
  /** The part of the track to which the map is fitted. */
  focusedPeriod: Period;
}

/** The state is in a store, so that a frame re-renders only the components that subscribe to it. */
export interface Replay {
  track: Track;
  period: Period;
  movements: Period[];
  store: StoreApi<ReplayState>;
  startPlayback(): void;
  stopPlayback(): void;
  /** Pauses at `timeMs`. `focusedPeriod` defaults to the whole track. */
  seekTo(timeMs: number, focusedPeriod?: Period): void;
}

const FRAME_INTERVAL_MS = 33;
const STOP_PLAYBACK_MS = 0.7 * SECOND_MS;
const MOVEMENT_SPEED_FACTOR = 120;
const MIN_MOVEMENT_PLAYBACK_MS = 3 * SECOND_MS;
const MAX_MOVEMENT_PLAYBACK_MS = 15 * SECOND_MS;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}

/** Maps track time to playback time. Each movement lasts long enough to watch, and a stop of any length is brief. */
function createPlaybackScale(period: Period, movements: Period[]): ScaleLinear<number, number> {
  const timesMs = [period.fromMs];
  const offsetsMs = [0];
  const addSection = (endMs: number, playbackMs: number): void => {
    if (endMs === timesMs.at(-1)) return;
    timesMs.push(endMs);
    offsetsMs.push((offsetsMs.at(-1) ?? 0) + playbackMs);
  };
  for (const { fromMs, toMs } of movements) {
    const playbackMs = (toMs - fromMs) / MOVEMENT_SPEED_FACTOR;
    addSection(fromMs, STOP_PLAYBACK_MS);
    addSection(toMs, clampValue(playbackMs, MIN_MOVEMENT_PLAYBACK_MS, MAX_MOVEMENT_PLAYBACK_MS));
  }
  addSection(period.toMs, STOP_PLAYBACK_MS);
  return scaleLinear(timesMs, offsetsMs).clamp(true);
}

/** Returns a replay that is paused at the first point, or null for an empty `track`. */
export function createReplay(track: Track): Replay | null {
  const [firstPoint, lastPoint] = [track[0], track.at(-1)];
  if (!firstPoint || !lastPoint) return null;
  const period = { fromMs: firstPoint.tsMs, toMs: lastPoint.tsMs };
  const movements = findMovements(track);
  const playbackScale = createPlaybackScale(period, movements);
  const store = createStore<ReplayState>(() => ({ timeMs: period.fromMs, isPlaying: false, focusedPeriod: period }));
  let frameTimer: ReturnType<typeof setInterval> | undefined;

  function stopPlayback(): void {
    clearInterval(frameTimer);
    store.setState({ isPlaying: false });
  }

  function advanceFrame(): void {
    const state = store.getState();
    const timeMs = playbackScale.invert(playbackScale(state.timeMs) + FRAME_INTERVAL_MS);
    store.setState({ timeMs, focusedPeriod: movements.find(({ toMs }) => toMs > timeMs) ?? period });
    if (timeMs >= period.toMs) stopPlayback();
  }

  function startPlayback(): void {
    clearInterval(frameTimer);
    frameTimer = setInterval(advanceFrame, FRAME_INTERVAL_MS);
    store.setState(({ timeMs }) => ({ isPlaying: true, timeMs: timeMs < period.toMs ? timeMs : period.fromMs }));
  }

  function seekTo(timeMs: number, focusedPeriod = period): void {
    stopPlayback();
    store.setState({ timeMs: clampValue(timeMs, period.fromMs, period.toMs), focusedPeriod });
  }

  return { track, period, movements, store, startPlayback, stopPlayback, seekTo };
}
