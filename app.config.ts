import type { ExpoConfig } from "expo/config";
import { withAndroidManifest, withInfoPlist } from "expo/config-plugins";

const BRAND_COLOR = "#111113";
const LOCAL_API_URL = "http://localhost:3000";

const settings = process.env as Record<string, string | undefined>;

function getApiUrl(): string {
  const apiUrl = settings.API_URL;
  if (settings.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
    throw new Error(`API_URL must be an https:// URL in a release build, received ${apiUrl ?? "no value"}`);
  }
  return apiUrl || LOCAL_API_URL;
}

/** Returns a config plugin action that stops the native project's generation when a setting is missing. */
function requireSettings(...names: string[]): <Config>(config: Config) => Config {
  return (config) => {
    const missingNames = names.filter((name) => !settings[name]);
    if (missingNames.length > 0) throw new Error(`A native build requires ${missingNames.join(" and ")}`);
    return config;
  };
}

const bundleId = settings.BUNDLE_ID || "app.hereabouts";

const config: ExpoConfig = {
  name: "Hereabouts",
  slug: "hereabouts",
  scheme: "hereabouts",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: bundleId,
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    config: { usesNonExemptEncryption: false },
    // canOpenURL detects only the map apps whose URL schemes are listed here.
    infoPlist: { LSApplicationQueriesSchemes: ["maps", "comgooglemaps", "waze"] },
  },
  android: {
    package: bundleId,
    googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    // A backup would copy the saved positions off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "WRITE_CONTACTS",
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 120,
        backgroundColor: "#fafaf8",
        dark: { image: "./assets/splash-icon.png", backgroundColor: "#0b0b0c" },
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#e8590c" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-contacts",
      { contactsPermission: "Hereabouts reads the contact that you pick, to use it as an SOS number." },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Hereabouts shows the photo that you pick on the device's marker.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Hereabouts shows your position on the map. It is never sent to anyone.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    "@react-native-community/datetimepicker",
    "expo-localization",
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: getApiUrl() },
};

export default withInfoPlist(
  withAndroidManifest(config, requireSettings("API_URL", "GOOGLE_MAPS_ANDROID_API_KEY")),
  requireSettings("API_URL", "GOOGLE_MAPS_IOS_API_KEY"),
);
