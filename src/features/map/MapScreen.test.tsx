import { queryClient, queryKeys } from "@/api/queryClient";
import "@/i18n";
import { PlatformServicesContext } from "@/services/PlatformServices";
import { setServerTimeOffset } from "@/stores/clockStore";
import { replaceDevices, updateDeviceState } from "@/stores/deviceStore";
import { createFix, MINUTE_MS } from "@hereabouts/contract";
import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen } from "@testing-library/react-native";
import { useImperativeHandle } from "react";
import { MapScreen } from "./MapScreen";

const fitBounds = jest.fn();
const MapMarker = jest.fn(() => null);
const MapView = jest.fn(function FakeMapView({ ref, children }) {
  useImperativeHandle(ref, () => ({ fitBounds }));
  return children;
});
const services = { map: { MapView, MapMarker, MapCircle: () => null } };

function createState(deviceId, lat) {
  const lastFix = createFix(deviceId, new Date(), { lat, lng: 0, accuracyM: 10, speedKmh: null, source: "gps" });
  return { lastFix, lastSeenAt: lastFix.ts, batteryPct: 80, firmware: null };
}

function createScreen(params) {
  return (
    <PlatformServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer>
          <MapScreen route={{ params }} />
        </NavigationContainer>
      </QueryClientProvider>
    </PlatformServicesContext>
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  setServerTimeOffset(0);
  queryClient.setQueryData(queryKeys.fences, []);
  queryClient.setQueryData(queryKeys.alertFeed, { pages: [{ alerts: [], nextCursor: null }], pageParams: [null] });
  const deviceIds = Array.from({ length: 50 }, (_, index) => `device-${index}`);
  replaceDevices(deviceIds.map((id) => ({ id, name: id, updateIntervalSec: 10, ...createState(id, 51) })));
  render(createScreen());
  await act(async () => jest.advanceTimersByTime(10));
  jest.clearAllMocks();
});

test("a fix re-renders one of 50 markers, and moves the camera only when it leaves the fitted area", () => {
  act(() => updateDeviceState("device-7", createState("device-7", 51.0001)));
  expect(MapMarker.mock.calls.map(([{ position }]) => position.deviceId)).toEqual(["device-7"]);
  expect(fitBounds).not.toHaveBeenCalled();
  act(() => updateDeviceState("device-7", createState("device-7", 52)));
  expect(fitBounds.mock.lastCall[0].north).toBeGreaterThan(52);
  expect(MapView).not.toHaveBeenCalled();
});

test("the Stale chip appears through the passage of time alone", async () => {
  expect(screen.queryByText("Stale")).toBeNull();
  await act(async () => setServerTimeOffset(MINUTE_MS));
  expect(screen.getByText("Stale")).toBeOnTheScreen();
});

test("a repeated navigation to a device resumes following it after a pan", async () => {
  await act(async () => screen.rerender(createScreen({ deviceId: "device-7" })));
  act(() => MapView.mock.lastCall[0].onUserPan());
  act(() => updateDeviceState("device-7", createState("device-7", 52)));
  expect(fitBounds.mock.lastCall[0].north).toBeCloseTo(51, 1);
  await act(async () => screen.rerender(createScreen({ deviceId: "device-7" })));
  expect(fitBounds.mock.lastCall[0].south).toBeCloseTo(52, 1);
});
