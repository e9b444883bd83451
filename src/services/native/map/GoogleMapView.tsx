import { MAP_COLORS } from "@/services/mapColors";
import { MAP_FIT_MARGIN, type MapViewProps } from "@/services/mapComponents";
import { useMapCamera, type MapSize } from "@/services/useMapCamera";
import { useTheme } from "@/theme";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import MapView, { PROVIDER_GOOGLE } from "react-native-maps";
import { convertFromLatLng, convertToLatLng, convertToRegion, getDiagonalPoints } from "./coordinates";
import { createMapStyle } from "./mapStyle";

const EDGE_PADDING = { top: MAP_FIT_MARGIN, right: MAP_FIT_MARGIN, bottom: MAP_FIT_MARGIN, left: MAP_FIT_MARGIN };

export function GoogleMapView(props: MapViewProps): ReactNode {
  const { accessibilityLabel, initialBounds, padding, isInteractive = true, onPress, children } = props;
  const colors = MAP_COLORS[useTheme().scheme];
  const mapRef = useRef<MapView>(null);
  const [initialRegion] = useState(() => convertToRegion(initialBounds));
  const [isReady, setIsReady] = useState(false);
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
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={accessibilityLabel}
      initialRegion={initialRegion}
      // Android dereferences its map when the padding changes, and has none before mapReady.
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
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) reportGesture();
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
