import "@/i18n";
import { Button } from "@/ui";
import { NavigationContainer } from "@react-navigation/native";
import { render, screen, userEvent } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { CallAction } from "./CallAction";
import { OpenInMapsAction } from "./OpenInMapsAction";

const renderButton = (props) => <Button {...props} />;
const callAction = <CallAction device={{ simNumber: "+14155550123", voicePlan: true }}>{renderButton}</CallAction>;
const mapsAction = <OpenInMapsAction position={{ lat: 51.5, lng: 1e-7 }}>{renderButton}</OpenInMapsAction>;

async function startAction(element) {
  render(<NavigationContainer>{element}</NavigationContainer>);
  await userEvent.press(await screen.findByRole("button"));
}

beforeEach(() => {
  jest.spyOn(Linking, "openURL").mockReset().mockResolvedValue(true);
  jest.spyOn(Linking, "canOpenURL").mockImplementation(async (url) => !url.startsWith("waze:"));
});

test("a call that cannot start shows the number", async () => {
  Linking.openURL.mockRejectedValue(new Error("No handler for the URL"));
  await startAction(callAction);
  expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550123");
  expect(await screen.findByText("+14155550123")).toBeOnTheScreen();
});

test("Open in maps uses a geo: link on Android, and offers the installed apps on iOS", async () => {
  await startAction(mapsAction);
  if (Platform.OS === "ios") {
    expect(await screen.findByText("Apple Maps")).toBeOnTheScreen();
    expect(screen.queryByText("Waze")).toBeNull();
    await userEvent.press(screen.getByText("Google Maps"));
  }
  const latLng = "51.500000,0.000000";
  const expectedUrl = Platform.select({ ios: `comgooglemaps://?q=${latLng}`, android: `geo:${latLng}?q=${latLng}` });
  expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]]);
});

test("without a map app, Open in maps shows the coordinates", async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  Linking.openURL.mockRejectedValue(new Error("No handler for the URL"));
  await startAction(mapsAction);
  expect(await screen.findByText("51.50000, 0.00000")).toBeOnTheScreen();
});
