import type { Coordinates } from "@hereabouts/contract";
import { canOpenURL } from "expo-linking";
import { Platform } from "react-native";

export interface MapAppLink {
  appName: string;
  url: string;
}

/** Returns the links to `position` that the user can choose from. Android shows its own choice for a geo: link. */
export async function getMapAppLinks(position: Coordinates): Promise<MapAppLink[]> {
  const latLng = `${position.lat.toFixed(6)},${position.lng.toFixed(6)}`;
  if (Platform.OS !== "ios") return [{ appName: "geo", url: `geo:${latLng}?q=${latLng}` }];
  // iOS has no handler for geo:. These schemes must be in LSApplicationQueriesSchemes of app.config.ts.
  const links = [
    { appName: "Apple Maps", url: `maps://?ll=${latLng}&q=${latLng}` },
    { appName: "Google Maps", url: `comgooglemaps://?q=${latLng}` },
    { appName: "Waze", url: `waze://?ll=${latLng}` },
  ];
  const isInstalledByIndex = await Promise.all(links.map(({ url }) => canOpenURL(url)));
  return links.filter((_link, index) => isInstalledByIndex[index]);
}
