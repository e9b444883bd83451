import type { MapHandle } from "@/services/mapComponents";
import { darkTheme, ThemeContext } from "@/theme";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { PixelRatio, Platform, Text } from "react-native";
import NativeMapView, { Circle, Marker, Polyline } from "react-native-maps";
import { googleMapComponents } from ".";
import { MAP_COLORS } from "../../mapColors";

const { MapView, MapMarker, MapCircle, MapPolyline } = googleMapComponents;
const FIJI_BOUNDS = { south: -18, north: -16, west: 178, east: 182 };
const ORIGIN = { lat: -17, lng: 179 };

const Tabs = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef();

function MapTab({ children }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
        <Tabs.Screen name="Map">{() => children}</Tabs.Screen>
        <Tabs.Screen name="Alerts">{() => null}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

function selectTab(name) {
  act(() => navigationRef.navigate(name));
}

function createMap(props = {}, children = null) {
  return (
    <MapView accessibilityLabel="Map" initialBounds={FIJI_BOUNDS} {...props}>
      {children}
    </MapView>
  );
}

function createMarker(props = {}) {
  return (
    <MapMarker
      position={ORIGIN}
      accessibilityLabel="Rosa"
      width={100}
      height={40}
      anchor="bottom"
      contentKey="first"
      {...props}
    >
      <Text>Rosa</Text>
    </MapMarker>
  );
}

/** Emits an event from the native view with the accessibility label `label`. */
function emitEvent(label, handlerName, nativeEvent = {}) {
  act(() => screen.getByLabelText(label).props[handlerName]({ nativeEvent }));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function emitReadyEvents() {
  emitEvent("Map", "onLayout", { layout: { width: 390, height: 844 } });
  emitEvent("Map", "onMapReady");
  advanceTime(1000);
}

function renderReadyMap(element) {
  render(element, { wrapper: MapTab });
  emitReadyEvents();
}

function getProps(component) {
  return screen.UNSAFE_getByType(component).props;
}

const fitToCoordinates = jest.spyOn(NativeMapView.prototype, "fitToCoordinates").mockImplementation();

beforeEach(() => {
  jest.useFakeTimers();
  fitToCoordinates.mockClear();
});

test("a view requested early is fitted after mapReady and layout, across longitude 180", () => {
  const ref = createRef<MapHandle>();
  render(createMap({ ref }), { wrapper: MapTab });
  ref.current.fitBounds({ south: 0, north: 4, west: 179, east: 183 });
  emitEvent("Map", "onMapReady");
  advanceTime(100);
  expect(fitToCoordinates).not.toHaveBeenCalled();
  emitEvent("Map", "onLayout", { layout: { width: 390, height: 844 } });
  advanceTime(100);
  const [[points, options]] = fitToCoordinates.mock.calls;
  expect(points.map(({ longitude }) => longitude)).toEqual([179, 180, -179, -178, -177]);
  expect(options.animated).toBe(false);
});

test("a change of padding restores the requested view until a gesture moves the map", () => {
  const onUserPan = jest.fn();
  renderReadyMap(createMap({ onUserPan }));
  for (const [isGesture, bottom] of [
    [false, 100],
    [true, 200],
  ]) {
    emitEvent("Map", "onRegionChangeStart", { isGesture });
    screen.rerender(createMap({ onUserPan, padding: { top: 50, bottom } }));
    advanceTime(100);
    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  }
  expect(onUserPan).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText("Map").props.mapPadding).toEqual({ top: 50, right: 0, bottom: 200, left: 0 });
});

if (Platform.OS === "android") {
  test("a view requested while the screen is hidden is fitted on a new native map", () => {
    const ref = createRef<MapHandle>();
    renderReadyMap(createMap({ ref }, createMarker()));
    const detachedMap = screen.UNSAFE_getByType(NativeMapView).instance;
    selectTab("Alerts");
    ref.current.fitBounds({ south: 10, north: 11, west: 20, east: 21 });
    selectTab("Map");
    emitReadyEvents();
    expect(fitToCoordinates.mock.contexts.at(-1) === detachedMap).toBe(false);
    expect(fitToCoordinates.mock.lastCall[0][0]).toEqual({ latitude: 10, longitude: 20 });
    expect(screen.getByLabelText("Rosa")).toBeOnTheScreen();
  });

  test("the new native map starts at the region that a gesture chose", () => {
    const region = { latitude: 1, longitude: 2, latitudeDelta: 0.5, longitudeDelta: 0.5 };
    renderReadyMap(createMap());
    emitEvent("Map", "onRegionChangeStart", { isGesture: true });
    emitEvent("Map", "onRegionChangeComplete", { isGesture: true, region });
    selectTab("Alerts");
    selectTab("Map");
    emitReadyEvents();
    expect(getProps(NativeMapView).initialRegion).toEqual(region);
    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });
}

test("the map uses Google's provider with the theme's style", () => {
  renderReadyMap(<ThemeContext value={darkTheme}>{createMap()}</ThemeContext>);
  expect(getProps(NativeMapView).provider).toBe("google");
  expect(screen.getByLabelText("Map").props.customMapStyleString).toContain(MAP_COLORS.dark.land);
});

test("a marker's press is not a press on the map", () => {
  const [onMapPress, onMarkerPress] = [jest.fn(), jest.fn()];
  renderReadyMap(createMap({ onPress: onMapPress }, createMarker({ onPress: onMarkerPress })));
  const coordinate = { latitude: 1, longitude: 2 };
  for (const label of ["Rosa", "Map"]) emitEvent(label, "onPress", { action: "marker-press", coordinate });
  emitEvent("Map", "onPress", { coordinate });
  expect(onMarkerPress).toHaveBeenCalledTimes(1);
  expect(onMapPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
});

test("a marker is redrawn after a change of content, and not after a move", () => {
  renderReadyMap(createMap({}, createMarker()));
  screen.rerender(createMap({}, createMarker({ position: { lat: 1, lng: 2 } })));
  expect(getProps(Marker)).toMatchObject({ tracksViewChanges: false, coordinate: { latitude: 1, longitude: 2 } });
  screen.rerender(createMap({}, createMarker({ contentKey: "second" })));
  expect(getProps(Marker).tracksViewChanges).toBe(true);
  advanceTime(1000);
  expect(getProps(Marker).tracksViewChanges).toBe(false);
});

test("an animated marker takes the short way across longitude 180", () => {
  renderReadyMap(createMap({}, createMarker({ isAnimated: true })));
  screen.rerender(createMap({}, createMarker({ isAnimated: true, position: { lat: -16, lng: -179 } })));
  advanceTime(300);
  expect(getProps(Marker).coordinate.latitude).toBeCloseTo(-16.5, 0);
  expect(Math.abs(getProps(Marker).coordinate.longitude)).toBeGreaterThan(179);
  advanceTime(1000);
  expect(getProps(Marker).coordinate).toEqual({ latitude: -16, longitude: -179 });
});

test("a dragged marker reports its position, and receives it only when the drag ends", () => {
  const onDrag = jest.fn();
  const coordinate = { latitude: 1, longitude: 2 };
  renderReadyMap(createMap({}, createMarker({ onDrag })));
  emitEvent("Rosa", "onDragStart");
  emitEvent("Rosa", "onDrag", { coordinate });
  screen.rerender(createMap({}, createMarker({ onDrag, position: onDrag.mock.lastCall[0] })));
  expect(getProps(Marker)).toMatchObject({ draggable: true, coordinate: { latitude: ORIGIN.lat } });
  emitEvent("Rosa", "onDragEnd", { coordinate });
  expect(getProps(Marker).coordinate).toEqual(coordinate);
});

test("stroke widths and dash lengths are in the platform's own units", () => {
  const positions = [ORIGIN, { ...ORIGIN, lat: -16 }];
  renderReadyMap(
    createMap(
      {},
      <>
        <MapCircle center={ORIGIN} radiusM={200} strokeColor="red" strokeWidth={2} />
        <MapPolyline positions={positions} color="red" width={3} isDashed />
      </>,
    ),
  );
  const [expectedWidth, expectedDashLength] = Platform.select({
    android: [2 * PixelRatio.get(), 6 * PixelRatio.get()],
    ios: [2, 111_195 / 23],
  });
  expect(getProps(Circle)).toMatchObject({ radius: 200, strokeWidth: expectedWidth });
  expect(getProps(Polyline).lineDashPattern[0]).toBeCloseTo(expectedDashLength, 0);
});
