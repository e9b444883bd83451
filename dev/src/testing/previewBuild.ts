import fastifyStatic from "@fastify/static";
import fastify from "fastify";
import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** Builds the production web export of the preview in a temporary directory. */
export async function buildPreview(): Promise<{ directory: string; remove(): Promise<void> }> {
  const directory = await mkdtemp(join(tmpdir(), "hereabouts-preview-"));
  await promisify(execFile)("npx", ["expo", "export", "--platform", "web", "--output-dir", directory], {
    cwd: join(import.meta.dirname, "../.."),
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  return { directory, remove: () => rm(directory, { recursive: true }) };
}

/** Serves the export in `directory` on a free loopback port. */
export async function servePreview(directory: string): Promise<{ url: string; close(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyStatic, { root: directory });
  app.setNotFoundHandler((_request, reply) => reply.sendFile("index.html"));
  return { url: await app.listen({ host: "127.0.0.1", port: 0 }), close: () => app.close() };
}
