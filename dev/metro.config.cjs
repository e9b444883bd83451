const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(module.path);
// The app's source is outside this Expo project, and Metro watches only workspaces by default.
config.watchFolders.push(...["app", "src", "assets"].map((directory) => path.join(module.path, "..", directory)));

module.exports = config;
