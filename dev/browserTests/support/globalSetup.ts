import { buildPreview } from "../../src/testing/previewBuild";

/** Builds the preview once for all workers. PREVIEW_URL selects a running Metro server instead. */
export default async function preparePreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return;
  const build = await buildPreview();
  process.env.PREVIEW_BUILD_DIRECTORY = build.directory;
  return build.remove;
}
