import { FenceOutline } from "@/features/fences/components/FenceOutline";
import { useDeviceFences } from "@/features/fences/hooks";
import { getMapBounds } from "@/lib/mapBounds";
import type { MapHandle } from "@/services/mapComponents";
import { usePlatformServices } from "@/services/PlatformServices";
import { PositionMarker } from "@/ui/PositionMarker";
import type { Device } from "@hereabouts/contract";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import type { Replay } from "../replay";
import { sampleTrack, sliceTrack, type Period } from "../track";
import { RouteLines } from "./RouteLines";

const ROUTE_MARGIN_M = 100;
const DEVICE_MARGIN_M = 400;

function ReplayMarker({ replay }: { replay: Replay }): ReactNode {
  const { t } = useTranslation();
  const timeMs = useStore(replay.store, (state) => state.timeMs);
  const { position, gapMs } = sampleTrack(replay.track, timeMs);
  return (
    <PositionMarker
      position={position}
      color={gapMs > 0 ? "track" : "ink"}
      accessibilityLabel={t("history.replay.marker")}
    />
  );
}

/** Shows the route and the replay position, or the surroundings of the device while there is no route. */
export function RouteMap({ device, replay }: { device: Device; replay: Replay | null }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = usePlatformServices().map;
  const fences = useDeviceFences(device.id).data;
  const mapRef = useRef<MapHandle>(null);

  useEffect(() => {
    if (!replay) return;
    const { track, store } = replay;
    const fitPeriod = (period: Period): void => {
      const positions = [sampleTrack(track, period.fromMs).position, ...sliceTrack(track, period)];
      mapRef.current?.fitBounds(getMapBounds(positions, ROUTE_MARGIN_M));
    };
    fitPeriod(store.getState().focusedPeriod);
    return store.subscribe(({ focusedPeriod }, previousState) => {
      if (focusedPeriod !== previousState.focusedPeriod) fitPeriod(focusedPeriod);
    });
  }, [replay]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={t("history.map", { name: device.name })}
      initialBounds={getMapBounds(device.lastFix ? [device.lastFix] : [], DEVICE_MARGIN_M)}
    >
      {fences?.map((fence) => (
        <FenceOutline key={fence.id} fence={fence} />
      ))}
      {replay && <RouteLines replay={replay} />}
      {replay && <ReplayMarker replay={replay} />}
    </MapView>
  );
}
