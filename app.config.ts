import type { ExpoConfig } from "expo/config";
import { withDangerousMod, type ModPlatform } from "expo/config-plugins";

const BRAND_COLOR = "#111113";

const settings = process.env as Record<string, string | undefined>;

function getApiUrl(): string | undefined {
  const { API_URL: text, NODE_ENV: mode } = settings;
  // `expo export` writes only JavaScript, without the address. A native release build runs `expo export:embed`.
  const isRelease = mode === "production" && process.argv[2] !== "export";
  if (!text && !isRelease) return undefined;
  const apiUrl = text && URL.canParse(text) ? new URL(text).href : "";
  if (apiUrl.startsWith("https://") || (apiUrl.startsWith("http://") && !isRelease)) return apiUrl;
  const expectedFormat = isRelease ? "an https:// URL in a release build" : "an http:// or https:// URL";
  throw new Error(`API_URL must be ${expectedFormat}, received ${text || "no value"}`);
}

/** Stops the generation of the native project when a setting is missing. Introspection skips this kind of mod. */
function withRequiredSettings(config: ExpoConfig, platform: ModPlatform): ExpoConfig {
  const missingNames = ["API_URL", `GOOGLE_MAPS_${platform.toUpperCase()}_API_KEY`].filter((name) => !settings[name]);
  return withDangerousMod(config, [
    platform,
    (modConfig) => {
      if (missingNames.length > 0) throw new Error(`A native build requires ${missingNames.join(" and ")}`);
      return modConfig;
    },
  ]);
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
      "RECEIVE_BOOT_COMPLETED",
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
    // The texts are English. A right-to-left system language would mirror the charts' labels, but not their plots.
    ["expo-localization", { supportsRTL: false }],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: getApiUrl() },
};

export default withRequiredSettings(withRequiredSettings(config, "android"), "ios");
