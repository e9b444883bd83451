// jest-expo runs *.test.tsx once per phone platform, with only the native modules mocked.
module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/app", "<rootDir>/src"],
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/dev/nativeModuleMocks.cjs"],
    // These packages publish untranspiled source or ES modules only.
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      "/node_modules/(?!@?(react-native|react-navigation|expo|jest-expo|standard-navigation|d3-|internmap))",
      "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
  })),
};
