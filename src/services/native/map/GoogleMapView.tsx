import { MAP_COLORS } from "@/services/mapColors";
import { MAP_FIT_MARGIN, type MapViewProps } from "@/services/mapComponents";
import { useMapCamera, type MapSize } from "@/services/useMapCamera";
import { useTheme } from "@/theme";
import { useIsFocused } from "@react-navigation/native";
import { useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import { convertFromLatLng, convertToLatLng, convertToRegion, getDiagonalPoints } from "./coordinates";
import { createMapStyle } from "./mapStyle";

const EDGE_PADDING = { top: MAP_FIT_MARGIN, right: MAP_FIT_MARGIN, bottom: MAP_FIT_MARGIN, left: MAP_FIT_MARGIN };

/**
 * Returns the key of the native map, which on Android changes whenever the screen regains focus. Android detaches a
 * hidden screen. A reattached map has lost the camera commands sent meanwhile, and draws no markers if it was detached
 * before mapReady, as it can be when an SOS push starts the app.
 */
function useMapKey(): number {
  const isFocused = useIsFocused();
  const [state, setState] = useState({ isFocused, focusCount: 0 });
  if (state.isFocused !== isFocused) setState({ isFocused, focusCount: state.focusCount + Number(isFocused) });
  return Platform.OS === "android" ? state.focusCount : 0;
}

export function GoogleMapView(props: MapViewProps): ReactNode {
  const { accessibilityLabel, initialBounds, padding, isInteractive = true, onPress, children } = props;
  const colors = MAP_COLORS[useTheme().scheme];
  const mapRef = useRef<MapView>(null);
  const mapKey = useMapKey();
  // A native map reads initialRegion only once. Later values are for its replacement.
  const [initialRegion, setInitialRegion] = useState(() => convertToRegion(initialBounds));
  const [readyMapKey, setReadyMapKey] = useState<number | null>(null);
  const isReady = readyMapKey === mapKey;
  const [size, setSize] = useState<MapSize | null>(null);

  const reportGesture = useMapCamera(props, {
    // Android ignores camera commands before mapReady, and throws if it fits bounds before its layout.
    size: isReady ? size : null,
    fitBounds: (bounds, animated) =>
      mapRef.current?.fitToCoordinates(getDiagonalPoints(bounds), { edgePadding: EDGE_PADDING, animated }),
    panTo: (position, isAnimated) =>
      mapRef.current?.[isAnimated ? "animateCamera" : "setCamera"]({ center: convertToLatLng(position) }),
  });

  return (
    <MapView
      key={mapKey}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      initialRegion={initialRegion}
      mapPadding={isReady ? { top: 0, right: 0, bottom: 0, left: 0, ...padding } : undefined}
      // Android reads userInterfaceStyle only at creation, so the style alone provides the dark map.
      userInterfaceStyle="light"
      customMapStyle={createMapStyle(colors)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyMapKey(mapKey)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) reportGesture();
      }}
      onRegionChangeComplete={(region) => {
        // longitudeDelta is negative for a region that crosses longitude 180.
        if (Platform.OS === "android")
          setInitialRegion({ ...region, longitudeDelta: (region.longitudeDelta + 360) % 360 });
      }}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles to the map.
        if (nativeEvent.action !== "marker-press") onPress?.(convertFromLatLng(nativeEvent.coordinate));
      }}
      // iOS reports a press on a place label only through this event.
      onPoiClick={({ nativeEvent }) => onPress?.(convertFromLatLng(nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </MapView>
  );
}
