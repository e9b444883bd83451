import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { readdirSync } from "node:fs";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];

/** A feature may import only the features before it, so features form no cycle. */
const FEATURES = [
  "auth",
  "devices",
  "sharing",
  "fences",
  "alerts",
  "health",
  "history",
  "safetyCheck",
  "map",
  "settings",
];

for (const entry of readdirSync(`${import.meta.dirname}/src/features`, { withFileTypes: true })) {
  if (entry.isDirectory() && !FEATURES.includes(entry.name)) {
    throw new Error(`src/features/${entry.name} is missing from FEATURES in eslint.config.mjs`);
  }
}

const ENTRY_FILES = ["index.ts", "app.config.ts"];

/** Groups of directories, lowest first. A directory may import only its own group and the groups before it. */
const APP_LAYERS = [
  ["contract"],
  ["src/stores", "src/services", "src/theme", "src/i18n", "src/lib"],
  ["src/api", "src/ui"],
  ...FEATURES.map((feature) => [`src/features/${feature}`]),
  ["app"],
  ENTRY_FILES,
];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(0, -1).map((target, index) => ({ target, from: APP_LAYERS.slice(index + 1).flat() })),
  { target: [...ENTRY_FILES, "app", "src", "contract"], from: ["server", "gateway"] },
  { target: "server", from: [...ENTRY_FILES, "gateway", "app", "src"] },
  { target: "gateway", from: [...ENTRY_FILES, "server", "app", "src"] },
  {
    target: [...ENTRY_FILES, "app", "src", "contract", "server", "gateway"],
    from: "dev",
    message: "Only tests import dev/.",
  },
  {
    target: ["app/**", "src/!(services)/**", "src/services/*", "dev/**"],
    from: "src/services/native",
    message: "Only index.ts imports src/services/native/.",
  },
];

export default defineConfig(
  globalIgnores(["**/.expo", "**/dist", "**/test-results", "ios", "android"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      eqeqeq: "error",
      "no-empty": "error",
      // A Playwright fixture without dependencies must still destructure its first parameter.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      // TypeScript reports these faults, and the rules parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/default": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules)),
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/unbound-method": "off",
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
);
