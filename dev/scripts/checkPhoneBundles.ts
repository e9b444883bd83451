// Exports the iOS and Android bundles, and checks their source maps for modules that must not ship.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PLATFORMS = ["ios", "android"];
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|gateway)\/|\/node_modules\/(leaflet|react-dom|react-native-web)\//;

const outputDirectory = await mkdtemp(join(tmpdir(), "hereabouts-bundles-"));
try {
  const exportArguments = ["expo", "export", "--source-maps", "--output-dir", outputDirectory];
  // React Native ships no Hermes compiler for Linux on Arm.
  if (process.platform === "linux" && process.arch !== "x64") exportArguments.push("--no-bytecode");
  execFileSync("npx", [...exportArguments, ...PLATFORMS.flatMap((platform) => ["--platform", platform])], {
    cwd: join(import.meta.dirname, "../.."),
    env: { ...process.env, API_URL: "https://api.example.com", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });

  const filePaths = await readdir(outputDirectory, { recursive: true });
  for (const platform of PLATFORMS) {
    const sourceMapPath = filePaths.find((path) => path.includes(`/${platform}/`) && path.endsWith(".map"));
    assert(sourceMapPath, `The ${platform} export has no source map`);
    const { sources } = JSON.parse(await readFile(join(outputDirectory, sourceMapPath), "utf8")) as {
      sources: string[];
    };
    // The pattern depends on paths that are relative to the repository root.
    assert(sources.includes("/index.ts"), `The ${platform} source map does not list /index.ts`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}
