import type { MapMarkerProps } from "@/services/mapComponents";
import { useAnimatedPosition } from "@/services/useAnimatedPosition";
import type { Coordinates } from "@hereabouts/contract";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Marker, type MarkerDragStartEndEvent } from "react-native-maps";
import { convertFromLatLng, convertToLatLng } from "./coordinates";

const ANCHORS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };
const REDRAW_DURATION_MS = 300;

/** Returns true for REDRAW_DURATION_MS after each change of `contentKey`, while the native views are updated. */
function useIsRedrawing(contentKey: string): boolean {
  const [state, setState] = useState({ contentKey, isRedrawing: true });
  if (state.contentKey !== contentKey) setState({ contentKey, isRedrawing: true });
  useEffect(() => {
    const timer = setTimeout(() => setState({ contentKey, isRedrawing: false }), REDRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);
  return state.isRedrawing;
}

export function GoogleMarker(props: MapMarkerProps): ReactNode {
  const { accessibilityLabel, width, height, anchor, contentKey, zIndex, onPress, onDrag, children } = props;
  // animateMarkerToCoordinate is not implemented for Google Maps on iOS.
  const position = useAnimatedPosition(props.position, props.isAnimated);
  const isRedrawing = useIsRedrawing(`${contentKey}/${zIndex}`);
  // The native marker follows the finger. A coordinate update during the drag would move it back by one event.
  const [dragOrigin, setDragOrigin] = useState<Coordinates | null>(null);
  const reportDrag = ({ nativeEvent }: MarkerDragStartEndEvent): void =>
    onDrag?.(convertFromLatLng(nativeEvent.coordinate));
  return (
    <Marker
      // Android reads zIndex only at creation.
      key={zIndex}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      coordinate={convertToLatLng(dragOrigin ?? position)}
      anchor={ANCHORS[anchor]}
      tracksViewChanges={isRedrawing}
      draggable={!!onDrag}
      onPress={() => onPress?.()}
      onDragStart={() => setDragOrigin(position)}
      onDrag={reportDrag}
      onDragEnd={(event) => {
        reportDrag(event);
        setDragOrigin(null);
      }}
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}
