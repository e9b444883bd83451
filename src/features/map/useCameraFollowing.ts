import { containsPosition, expandBounds, getMapBounds } from "@/lib/mapBounds";
import type { MapBounds, MapHandle } from "@/services/mapComponents";
import { useDeviceStore } from "@/stores/deviceStore";
import type { Coordinates, Fix } from "@hereabouts/contract";
import { useEffect, type RefObject } from "react";
import type { MeasuredPosition } from "./measuredPosition";

const MIN_VIEW_RADIUS_M = 300;
const OVERVIEW_MARGIN_M = 150;
/** The shares of the overview's span that are added on each side, to make room for the outermost markers. */
const MARKER_MARGIN_RATIOS = { lat: 0.15, lng: 0.3 };

type FitBounds = (bounds: MapBounds) => void;

export function getLastFixes(): Fix[] {
  return Object.values(useDeviceStore.getState().devicesById).flatMap(({ lastFix }) => lastFix ?? []);
}

export function getOverviewBounds(positions: Coordinates[]): MapBounds {
  const bounds = getMapBounds(positions, OVERVIEW_MARGIN_M);
  if (positions.length === 0) return bounds;
  const { south, north, west, east } = bounds;
  return expandBounds(bounds, MARKER_MARGIN_RATIOS.lat * (north - south), MARKER_MARGIN_RATIOS.lng * (east - west));
}

function getPositionBounds(position: MeasuredPosition): MapBounds {
  return getMapBounds([position], Math.max(MIN_VIEW_RADIUS_M, position.accuracyM));
}

/** Fits all devices now, and again when their count changes or one leaves the fitted area. Returns the unsubscriber. */
function followAllDevices(fitBounds: FitBounds): () => void {
  let fitted: { area: MapBounds; fixCount: number } | undefined;
  const updateCamera = (): void => {
    const fixes = getLastFixes();
    const { area, fixCount } = fitted ?? {};
    if (area && fixCount === fixes.length && fixes.every((fix) => containsPosition(area, fix))) return;
    fitted = { area: getMapBounds(fixes, OVERVIEW_MARGIN_M), fixCount: fixes.length };
    fitBounds(getOverviewBounds(fixes));
  };
  updateCamera();
  return useDeviceStore.subscribe(updateCamera);
}

/** Centres on the last fix of `deviceId` now and after each new one. Returns the unsubscriber. */
function followDevice(fitBounds: FitBounds, deviceId: string): () => void {
  let fittedFixId: string | undefined;
  const updateCamera = (): void => {
    const fix = useDeviceStore.getState().devicesById[deviceId]?.lastFix;
    if (!fix || fix.id === fittedFixId) return;
    fittedFixId = fix.id;
    fitBounds(getPositionBounds(fix));
  };
  updateCamera();
  return useDeviceStore.subscribe(updateCamera);
}

interface CameraTarget {
  isFollowing: boolean;
  deviceId: string | undefined;
  alertPosition: MeasuredPosition | null;
}

/** Keeps the camera on its target. It subscribes to the store outside React, so that a fix causes no render. */
export function useCameraFollowing(
  mapRef: RefObject<MapHandle | null>,
  { isFollowing, deviceId, alertPosition }: CameraTarget,
): void {
  useEffect(() => {
    const fitBounds: FitBounds = (bounds) => mapRef.current?.fitBounds(bounds);
    if (!isFollowing) return;
    if (alertPosition) return fitBounds(getPositionBounds(alertPosition));
    return deviceId ? followDevice(fitBounds, deviceId) : followAllDevices(fitBounds);
  }, [mapRef, isFollowing, deviceId, alertPosition]);
}
